import type { AxiosInstance } from 'axios';
import { delay } from 'es-toolkit/promise';

import type { ImageAdapter, LocalImage, Unsubscribe } from '../../../platform/adapters';
import { ApiError } from '../../../shared/api/apiError';
import { uploadImage } from '../../../shared/api/imageUpload';
import type { AppSocket } from '../../../shared/api/socketClient';
import type { MessageCache } from '../store/messageCache';
import { isSending, type OutboxEntry } from '../store/outboxEntry';
import type { OutboxStore } from '../store/outboxStore';
import { fetchMessage } from './messageService';
import { sendMessage } from './sendMessage';

interface SenderDependencies {
  cache: MessageCache;
  http: AxiosInstance;
  images: ImageAdapter;
  outbox: OutboxStore;
  socket: AppSocket;
  reportError(error: Error): void;
}

/**
 * Sends the outbox whenever the socket is connected. Each chat has one message in flight, which
 * keeps its order. An entry without an answer stays queued, and the server ignores the repeat.
 */
export function startOutboxSender({
  cache,
  http,
  images,
  outbox,
  socket,
  reportError,
}: SenderDependencies): Unsubscribe {
  const { failEntry, findEntry, removeEntry, updateEntry } = outbox.getState();
  const busyChatIds = new Set<string>();
  let isStopped = false;

  async function uploadEntryImage(clientMessageId: string, image: LocalImage): Promise<void> {
    updateEntry(clientMessageId, { uploadProgress: 0 });
    const { id: imageId } = await uploadImage(http, images, image.uri, {
      onProgress: uploadProgress => updateEntry(clientMessageId, { uploadProgress }),
    });
    updateEntry(clientMessageId, { imageId });
  }

  /** The broadcast has normally replaced the entry by now, but a repeat is not broadcast. */
  async function replaceWithStoredMessage(
    clientMessageId: string,
    messageId: string,
  ): Promise<void> {
    // If this request fails, the message is deleted or arrives with the next page fetch.
    const message = await fetchMessage(http, messageId).catch(() => null);
    if (message) cache.addMessages(message.chatId, [message]);
    await removeEntry(clientMessageId);
  }

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    const { clientMessageId, chatId, parentId, text, imageId } = entry;
    const messageId = await sendMessage(socket, {
      clientMessageId,
      chatId,
      parentId,
      text,
      imageId,
    });
    if (messageId === null || !findEntry(clientMessageId)) return;
    updateEntry(clientMessageId, { status: 'acknowledged' });
    replaceWithStoredMessage(clientMessageId, messageId).catch(reportError);
  }

  /** Performs the entry's next step: the upload, or the send. */
  async function advanceEntry(entry: OutboxEntry): Promise<void> {
    try {
      if (entry.image && !entry.imageId) await uploadEntryImage(entry.clientMessageId, entry.image);
      else await sendEntry(entry);
    } catch (error) {
      const apiError = error instanceof ApiError ? error : undefined;
      if (apiError?.retryAfterMs !== undefined) await delay(apiError.retryAfterMs);
      else await failEntry(entry.clientMessageId, apiError?.code);
    }
  }

  function advanceChat(chatId: string): void {
    if (busyChatIds.has(chatId)) return;
    const { entries } = outbox.getState();
    const nextEntry = entries.find(entry => entry.chatId === chatId && isSending(entry));
    if (nextEntry?.status !== 'queued') return;
    busyChatIds.add(chatId);
    void advanceEntry(nextEntry)
      .catch(reportError)
      .then(() => {
        busyChatIds.delete(chatId);
        advanceAllChats();
      });
  }

  function advanceAllChats(): void {
    const { entries, isRestored } = outbox.getState();
    if (isStopped || !isRestored || !socket.connected) return;
    for (const chatId of new Set(entries.map(entry => entry.chatId))) advanceChat(chatId);
  }

  const unsubscribeFromOutbox = outbox.subscribe(advanceAllChats);
  socket.on('connect', advanceAllChats);
  return () => {
    isStopped = true;
    unsubscribeFromOutbox();
    socket.off('connect', advanceAllChats);
  };
}
