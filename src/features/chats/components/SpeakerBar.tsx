import type { Chat } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Avatar } from '../../../shared/components/Avatar';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { openUserSheet } from '../../profile';

export function SpeakerBar({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('chats');
  return (
    <Card className="mx-3.5 mb-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="items-center gap-4 px-3.5"
      >
        <View className="flex-row items-center gap-1">
          <Icon name="mic" size={18} tone="primary" />
          <Text variant="meta" tone="muted">
            {t('chat.speaking')}
          </Text>
        </View>
        {chat.speakers.map(speaker => (
          <Pressable
            key={speaker.id}
            role="button"
            aria-label={t('chat.speakerLabel', { username: speaker.username })}
            onPress={() => openUserSheet(speaker, chat.id)}
            className="min-h-12 flex-row items-center gap-2 active:opacity-60"
          >
            <Avatar user={speaker} size={28} />
            <Text variant="metaStrong">{speaker.username}</Text>
          </Pressable>
        ))}
      </ScrollView>
    </Card>
  );
}
