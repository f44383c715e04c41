import type { DiscoverChat } from '@samesky/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionTitle } from '../../../shared/components/SectionTitle';
import { ChatRow } from './ChatRow';

interface ChatSectionProps {
  title: string;
  chats: DiscoverChat[];
  action?: ReactNode;
  /** Replaces an empty list. Without it, an empty section is hidden. */
  emptyContent?: ReactNode;
}

export function ChatSection({
  title,
  chats,
  action,
  emptyContent,
}: ChatSectionProps): ReactElement | null {
  const { t } = useTranslation('discover');
  if (chats.length === 0 && !emptyContent) return null;

  return (
    <View className="px-5">
      <SectionTitle title={title} action={action} />
      <View className="gap-3">
        {chats.length === 0 && emptyContent}
        {chats.map(chat => (
          <ChatRow
            key={chat.id}
            chat={chat}
            activityText={
              chat.messages24h > 0 ? t('row.messagesToday', { count: chat.messages24h }) : null
            }
          />
        ))}
      </View>
    </View>
  );
}
