import { sessionResponseSchema, type SessionResponse } from '@samesky/contract';
import { createStore, type StoreApi } from 'zustand';

import type { Adapters, StorageAdapter } from '../../platform/adapters';

export const SESSION_STORAGE_KEY = 'session';

interface SessionState {
  isRestored: boolean;
  session: SessionResponse | null;
  restoreSession(): Promise<void>;
  /** Signs in, or updates the signed-in user. */
  saveSession(session: SessionResponse): Promise<void>;
  /** Removes the session and everything else that the account stored on this device. */
  clearSession(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export async function readStoredSession(storage: StorageAdapter): Promise<SessionResponse | null> {
  const json = await storage.getItem(SESSION_STORAGE_KEY);
  return json === null ? null : sessionResponseSchema.parse(JSON.parse(json));
}

export function createSessionStore({ storage, images, notifications }: Adapters): SessionStore {
  return createStore<SessionState>(set => ({
    isRestored: false,
    session: null,

    async restoreSession() {
      set({ isRestored: true, session: await readStoredSession(storage) });
    },

    async saveSession(session) {
      // Stored first: for an account without an email, this token is the only way in.
      await storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
      set({ session });
    },

    async clearSession() {
      set({ session: null });
      const keys = await storage.getAllKeys();
      await Promise.all([
        ...keys.map(key => storage.removeItem(key)),
        images.clearStoredImages(),
        notifications.dismissAllNotifications(),
        notifications.setBadgeCount(0),
      ]);
    },
  }));
}
