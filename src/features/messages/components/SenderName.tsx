import type { PublicUser } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../shared/components/Text';
import { getUserColor } from '../../../shared/theme/appearance';
import { openUserSheet } from '../../profile';
import { useConversation } from '../hooks/useConversation';

export function SenderName({ sender }: { sender: PublicUser }): ReactElement {
  const { t } = useTranslation('messages');
  const { chatId, postAuthorId } = useConversation();
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Text
        variant="metaStrong"
        numberOfLines={1}
        className="shrink"
        style={{ color: getUserColor(sender.id) }}
        onPress={() => openUserSheet(sender, chatId)}
      >
        {sender.username}
      </Text>
      {sender.id === postAuthorId && (
        <View className="rounded-full bg-accentSurface px-2 py-px">
          <Text variant="captionStrong" tone="accent">
            {t('author')}
          </Text>
        </View>
      )}
    </View>
  );
}
