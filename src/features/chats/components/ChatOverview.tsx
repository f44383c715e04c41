import type { Chat } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../shared/components/Chip';
import { ChatCover } from '../../../shared/components/Cover';
import { Text } from '../../../shared/components/Text';
import { getTopicIcon } from '../../../shared/theme/appearance';
import { CHAT_TYPE_ICONS, PRIVACY_ICONS } from './chatIcons';

export function ChatOverview({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation(['chats', 'common']);
  return (
    <View className="items-center pb-1">
      <ChatCover chat={chat} size={84} />
      <Text role="heading" variant="headline" className="mt-3 max-w-full text-center">
        {chat.name}
      </Text>
      <Text tone="muted">{t('common:memberCount', { count: chat.memberCount })}</Text>
      <View className="mt-3.5 w-full flex-row flex-wrap justify-center gap-2">
        <Chip icon={PRIVACY_ICONS[chat.privacy]} label={t(`privacy.${chat.privacy}`)} />
        <Chip icon={CHAT_TYPE_ICONS[chat.type]} label={t(`type.${chat.type}`)} />
        {chat.topicLabels.map(label => (
          <Chip key={label} variant="topic" icon={getTopicIcon(label)} label={label} />
        ))}
      </View>
    </View>
  );
}
