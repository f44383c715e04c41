import {
  REQUEST_TIMEOUT_MS,
  type MessageStatusEvent,
  type SendMessagePayload,
} from '@samesky/contract';

import { ApiError } from '../../../shared/api/apiError';
import type { AppSocket } from '../../../shared/api/socketClient';

/**
 * Resolves to the id of the stored message, or to null if no acknowledgement arrives, in which
 * case the server may or may not have stored it. Rejects with an `ApiError` if the server refuses.
 */
export function sendMessage(
  socket: AppSocket,
  payload: SendMessagePayload,
): Promise<string | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(handleMissingStatus, REQUEST_TIMEOUT_MS);

    function stopListening(): void {
      clearTimeout(timer);
      socket.off('message.status', handleStatus).off('disconnect', handleMissingStatus);
    }

    function handleMissingStatus(): void {
      stopListening();
      resolve(null);
    }

    function handleStatus(event: MessageStatusEvent): void {
      if (event.clientMessageId !== payload.clientMessageId) return;
      stopListening();
      if (event.status === 'sent') {
        resolve(event.messageId);
      } else {
        const { error, retryAfterMs } = event;
        reject(new ApiError(error.code, error.message, { retryAfterMs }));
      }
    }

    socket.on('message.status', handleStatus).on('disconnect', handleMissingStatus);
    socket.emit('message.send', payload);
  });
}
