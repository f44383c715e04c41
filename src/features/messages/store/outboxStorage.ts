import { omit } from 'es-toolkit/object';

import type { ImageAdapter, StorageAdapter, Unsubscribe } from '../../../platform/adapters';
import type { OutboxEntry } from './outboxEntry';

const KEY_PREFIX = 'outbox:';

export interface OutboxStorage {
  readEntries(): Promise<OutboxEntry[]>;
  readEntry(clientMessageId: string): Promise<OutboxEntry | null>;
  writeEntry(entry: OutboxEntry): Promise<void>;
  deleteEntry(entry: OutboxEntry): Promise<void>;
  subscribeToExternalChanges(listener: (clientMessageId: string) => void): Unsubscribe;
}

/** Each entry has its own key, so that two browser tabs never overwrite each other's entries. */
export function createOutboxStorage(storage: StorageAdapter, images: ImageAdapter): OutboxStorage {
  async function readEntry(clientMessageId: string): Promise<OutboxEntry | null> {
    const json = await storage.getItem(KEY_PREFIX + clientMessageId);
    if (json === null) return null;
    const entry: OutboxEntry = JSON.parse(json);
    if (!entry.image) return entry;
    const uri = await images.loadStoredImage(clientMessageId);
    if (uri === null) return { ...entry, status: 'failed', errorCode: 'IMAGE_NOT_FOUND' };
    return { ...entry, image: { ...entry.image, uri } };
  }

  return {
    readEntry,

    async readEntries() {
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
      const entries = await Promise.all(keys.map(key => readEntry(key.slice(KEY_PREFIX.length))));
      return entries.filter(entry => entry !== null);
    },

    async writeEntry(entry) {
      const { clientMessageId, image } = entry;
      if (image && (await images.loadStoredImage(clientMessageId)) === null) {
        await images.storeImage(clientMessageId, image.uri);
      }
      const json = JSON.stringify(omit(entry, ['imageId', 'uploadProgress']));
      await storage.setItem(KEY_PREFIX + clientMessageId, json);
    },

    async deleteEntry({ clientMessageId, image }) {
      await storage.removeItem(KEY_PREFIX + clientMessageId);
      if (image) await images.deleteStoredImage(clientMessageId);
    },

    subscribeToExternalChanges: listener =>
      storage.subscribeToExternalChanges(key => {
        if (key.startsWith(KEY_PREFIX)) listener(key.slice(KEY_PREFIX.length));
      }),
  };
}
