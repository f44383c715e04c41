import type { Chat } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../../platform/AdaptersContext';
import { ActionRow } from '../../../shared/components/ActionRow';
import { Sheet } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';
import { showErrorToast, showToast } from '../../../shared/components/Toast';
import { useCurrentUser } from '../../../shared/session/useSession';
import { openReportSheet } from '../../moderation';
import { useConversation } from '../hooks/useConversation';
import { useDeleteMessage } from '../hooks/useDeleteMessage';
import { isOwnMessage } from '../layout/rows';
import { getConversationPermissions } from '../store/conversationPermissions';
import { isStoredMessage, type ListedMessage } from '../store/outboxEntry';
import { ReactionPicker } from './ReactionPicker';

interface MessageActionSheetProps {
  chat: Chat;
  message: ListedMessage;
  isInThread: boolean;
  onClose(): void;
}

export function MessageActionSheet({
  chat,
  message,
  isInThread,
  onClose,
}: MessageActionSheetProps): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const { clipboard } = useAdapters();
  const { openThread } = useConversation();
  const confirmDeletion = useDeleteMessage();
  const isOwn = isOwnMessage(message, useCurrentUser().id);
  const { canReact, canReplyInThread, canDeleteAnyMessage } = getConversationPermissions(chat);
  // A selfie room is one screen, which must stay in view to show the end of the match.
  const canStartThread = canReplyInThread && !isInThread && chat.kind !== 'selfie';
  const storedMessage = isStoredMessage(message) ? message : null;
  const { text } = message;

  function closeAndRun(action: () => unknown): void {
    onClose();
    action();
  }

  function copyText(copiedText: string): void {
    clipboard.copyText(copiedText).then(() => showToast(t('actions.copied')), showErrorToast);
  }

  return (
    <Sheet onClose={onClose}>
      <View className="mx-2 mb-3 rounded-cover bg-card px-4 py-2.5">
        <Text variant="metaStrong" tone="primary" numberOfLines={1}>
          {isOwn ? t('you') : storedMessage?.sender?.username}
        </Text>
        <Text tone="muted" numberOfLines={2}>
          {text ?? t('photo')}
        </Text>
      </View>
      {storedMessage && canReact && <ReactionPicker message={storedMessage} onPicked={onClose} />}
      {storedMessage && canStartThread && (
        <ActionRow
          icon="forum"
          title={t('actions.reply')}
          onPress={() => closeAndRun(() => openThread(storedMessage.id))}
        />
      )}
      {text !== null && (
        <ActionRow
          icon="content-copy"
          title={t('actions.copy')}
          onPress={() => closeAndRun(() => copyText(text))}
        />
      )}
      {storedMessage && !isOwn && (
        <ActionRow
          icon="outlined-flag"
          title={t('actions.report')}
          onPress={() => closeAndRun(() => openReportSheet({ messageId: storedMessage.id }))}
        />
      )}
      {(isOwn || canDeleteAnyMessage) && (
        <ActionRow
          isDestructive
          icon="delete-outline"
          title={t('common:delete')}
          onPress={() => closeAndRun(() => confirmDeletion(message))}
        />
      )}
    </Sheet>
  );
}
