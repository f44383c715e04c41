import type { Unsubscribe } from '../../../platform/adapters';
import { ApiError, isTransientError } from '../../../shared/api/apiError';
import type { AppSocket } from '../../../shared/api/socketClient';

const RETRY_DELAY_MS = 5000;

export interface ChatSubscriptions {
  /** Reference-counted, because a chat and one of its threads can be open together. */
  subscribeToChat(chatId: string): Unsubscribe;
  /** The server forgets a socket's subscriptions when it disconnects. */
  renewSubscriptions(): void;
}

/** `onAnswered` runs once the server has accepted a subscription, or refused it for good. */
export function createChatSubscriptions(
  socket: AppSocket,
  onAnswered: (chatId: string) => void,
): ChatSubscriptions {
  const referenceCounts = new Map<string, number>();

  function requestSubscription(chatId: string): void {
    if (!socket.connected || !referenceCounts.has(chatId)) return;
    socket.emit('chat.subscribe', { chatId }, answer => {
      if (!answer.ok && isTransientError(new ApiError(answer.error.code, answer.error.message))) {
        setTimeout(() => requestSubscription(chatId), RETRY_DELAY_MS);
      } else {
        onAnswered(chatId);
      }
    });
  }

  function releaseSubscription(chatId: string): void {
    const remainingCount = (referenceCounts.get(chatId) ?? 0) - 1;
    if (remainingCount > 0) {
      referenceCounts.set(chatId, remainingCount);
      return;
    }
    referenceCounts.delete(chatId);
    if (socket.connected) socket.emit('chat.unsubscribe', { chatId });
  }

  return {
    subscribeToChat(chatId) {
      const previousCount = referenceCounts.get(chatId) ?? 0;
      referenceCounts.set(chatId, previousCount + 1);
      if (previousCount === 0) requestSubscription(chatId);
      return () => releaseSubscription(chatId);
    },
    renewSubscriptions() {
      for (const chatId of referenceCounts.keys()) requestSubscription(chatId);
    },
  };
}
