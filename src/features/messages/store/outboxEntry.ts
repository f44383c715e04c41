import type { Message } from '@samesky/contract';

import type { LocalImage } from '../../../platform/adapters';
import type { ApiErrorCode } from '../../../shared/api/apiError';

export interface MessageContent {
  text: string | null;
  image: LocalImage | null;
}

export interface OutgoingMessage extends MessageContent {
  chatId: string;
  parentId: string | null;
}

export interface OutboxEntry extends OutgoingMessage {
  clientMessageId: string;
  /** Strictly increasing, so that it also gives the sending order after a restart. */
  createdAt: string;
  /** `saving`: not yet in storage. `acknowledged`: on the server, but not yet in the cache. */
  status: 'saving' | 'queued' | 'acknowledged' | 'failed';
  errorCode?: ApiErrorCode;
  /** From 0 to 1, while the image uploads. */
  uploadProgress?: number;
  /** Set once the image is uploaded. Not persisted, because the server purges unused uploads. */
  imageId?: string;
}

/** What one row of a conversation shows. */
export type ListedMessage = Message | OutboxEntry;

export function isStoredMessage(message: ListedMessage): message is Message {
  return 'id' in message;
}

export function isSending(message: ListedMessage): boolean {
  return message.status === 'saving' || message.status === 'queued';
}
