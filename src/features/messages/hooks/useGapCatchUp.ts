import type { Message } from '@samesky/contract';
import { useEffect, useMemo } from 'react';

import { useSocketEvent } from '../../../shared/api/useSocketEvent';
import { createGapDetector } from '../services/gapDetector';
import { useMessaging } from './useMessaging';

/** Refetches a conversation whose events were lost between servers, with the socket still open. */
export function useGapCatchUp(chatId: string, newestMessage: Message | undefined): void {
  const { cache } = useMessaging();
  const detector = useMemo(
    () => createGapDetector(() => cache.refetchChat(chatId)),
    [cache, chatId],
  );

  useEffect(() => detector.cancelCheck, [detector]);
  useSocketEvent('message.new', event => {
    if (event.chatId !== chatId) return;
    for (const { sequence } of event.messages) {
      detector.recordSequence(sequence, newestMessage?.sequence ?? 0);
    }
  });
}
