import type { Chat } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { getConversationPermissions } from '../store/conversationPermissions';

/** Replaces the composer for a subscriber, or in a DM that a block has ended. */
export function ReadOnlyBar({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation(['messages', 'errors']);
  const { canReact, canReplyInThread } = getConversationPermissions(chat);
  return (
    <View
      testID="readOnlyBar"
      className="mx-3.5 mt-3 flex-row items-center gap-3 rounded-card bg-card px-4 py-3"
    >
      <Icon name="lock-outline" size={20} tone="muted" />
      <View className="flex-1">
        <Text variant="metaStrong">{t(chat.isBlocked ? 'errors:BLOCKED' : 'readOnly.title')}</Text>
        {canReact && (
          <Text variant="meta" tone="muted">
            {t(canReplyInThread ? 'readOnly.canReply' : 'readOnly.canReact')}
          </Text>
        )}
      </View>
    </View>
  );
}
