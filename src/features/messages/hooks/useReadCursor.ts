import type { Chat, Message } from '@samesky/contract';
import { throttle } from 'es-toolkit/function';
import { useCallback, useEffect, useMemo } from 'react';

import { useSocketEvent } from '../../../shared/api/useSocketEvent';
import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import { useAccountServices } from '../../../shared/session/AccountContext';

/** In a busy chat, one event per message from every reader would outnumber the messages. */
const READ_INTERVAL_MS = 2000;

/** Moves the user's read cursor to `newestMessage`, but only while the screen is visible. */
export function useReadCursor(chat: Chat, newestMessage: Message | undefined): void {
  const { socket } = useAccountServices();
  const isVisible = useIsScreenVisible();
  const isUnread = chat.role !== null && (newestMessage?.sequence ?? 0) > chat.lastReadSequence;
  const seenMessageId = isVisible && isUnread ? newestMessage?.id : undefined;

  const emitRead = useMemo(
    () =>
      throttle((messageId: string) => {
        socket.emit('message.read', { chatId: chat.id, messageId });
      }, READ_INTERVAL_MS),
    [chat.id, socket],
  );
  const reportSeenMessage = useCallback(() => {
    if (seenMessageId) emitRead(seenMessageId);
  }, [emitRead, seenMessageId]);

  useEffect(reportSeenMessage, [reportSeenMessage]);
  useSocketEvent('connect', reportSeenMessage);
  useEffect(() => () => emitRead.flush(), [emitRead, isVisible]);
}
