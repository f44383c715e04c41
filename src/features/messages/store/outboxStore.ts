import { sortBy, uniqBy } from 'es-toolkit/array';
import { createStore, type StoreApi } from 'zustand';

import type { ApiErrorCode } from '../../../shared/api/apiError';
import type { OutboxEntry, OutgoingMessage } from './outboxEntry';
import type { OutboxStorage } from './outboxStorage';

interface OutboxState {
  /** Oldest first. */
  entries: OutboxEntry[];
  /** Nothing is sent before this is true, so that no message overtakes a stored one. */
  isRestored: boolean;
  findEntry(clientMessageId: string): OutboxEntry | undefined;
  restoreEntries(): Promise<void>;
  /** Adopts what another browser tab wrote or removed. */
  reloadEntry(clientMessageId: string): Promise<void>;
  enqueueMessage(message: OutgoingMessage): Promise<void>;
  retryEntry(clientMessageId: string): Promise<void>;
  /** Changes the entry in memory only. */
  updateEntry(clientMessageId: string, changes: Partial<OutboxEntry>): void;
  failEntry(clientMessageId: string, errorCode: ApiErrorCode | undefined): Promise<void>;
  removeEntry(clientMessageId: string): Promise<void>;
}

export type OutboxStore = StoreApi<OutboxState>;

export function createOutboxStore(storage: OutboxStorage, createUuid: () => string): OutboxStore {
  return createStore<OutboxState>((set, get) => {
    function findEntry(clientMessageId: string): OutboxEntry | undefined {
      return get().entries.find(entry => entry.clientMessageId === clientMessageId);
    }

    function upsertEntries(newEntries: OutboxEntry[]): void {
      const entries = uniqBy([...newEntries, ...get().entries], entry => entry.clientMessageId);
      set({ entries: sortBy(entries, ['createdAt', 'clientMessageId']) });
    }

    function updateEntry(clientMessageId: string, changes: Partial<OutboxEntry>): void {
      const entry = findEntry(clientMessageId);
      if (entry) upsertEntries([{ ...entry, ...changes }]);
    }

    function removeFromMemory(clientMessageId: string): void {
      set({ entries: get().entries.filter(entry => entry.clientMessageId !== clientMessageId) });
    }

    function createTimestamp(): string {
      const lastEntry = get().entries.at(-1);
      const earliestTime = lastEntry ? Date.parse(lastEntry.createdAt) + 1 : 0;
      return new Date(Math.max(Date.now(), earliestTime)).toISOString();
    }

    /** The entry is visible at once, and can be sent once it is in storage. */
    async function appendEntry(
      clientMessageId: string,
      { chatId, parentId, text, image }: OutgoingMessage,
    ): Promise<void> {
      const entry = {
        clientMessageId,
        chatId,
        parentId,
        text,
        image,
        createdAt: createTimestamp(),
      };
      upsertEntries([{ ...entry, status: 'saving' }]);
      try {
        await storage.writeEntry({ ...entry, status: 'queued' });
        updateEntry(clientMessageId, { status: 'queued' });
      } catch {
        updateEntry(clientMessageId, { status: 'failed' });
      }
    }

    return {
      entries: [],
      isRestored: false,
      findEntry,
      updateEntry,

      async restoreEntries() {
        try {
          upsertEntries(await storage.readEntries());
        } finally {
          set({ isRestored: true });
        }
      },

      async reloadEntry(clientMessageId) {
        const entry = await storage.readEntry(clientMessageId);
        if (entry) upsertEntries([entry]);
        else removeFromMemory(clientMessageId);
      },

      enqueueMessage: message => appendEntry(createUuid(), message),

      async retryEntry(clientMessageId) {
        const entry = findEntry(clientMessageId);
        if (entry?.status === 'failed') await appendEntry(clientMessageId, entry);
      },

      async failEntry(clientMessageId, errorCode) {
        updateEntry(clientMessageId, { status: 'failed', errorCode, uploadProgress: undefined });
        const entry = findEntry(clientMessageId);
        if (entry) await storage.writeEntry(entry);
      },

      async removeEntry(clientMessageId) {
        const entry = findEntry(clientMessageId);
        if (!entry) return;
        removeFromMemory(clientMessageId);
        await storage.deleteEntry(entry);
      },
    };
  });
}
