import { remove } from 'es-toolkit';

import type { SessionRepository } from '../../backend/src/modules/sessions/sessions.repository';
import type { MemoryTables } from './memoryTables';

export function createMemorySessionRepository(tables: MemoryTables): SessionRepository {
  return {
    async insertSession(session) {
      tables.sessions.push({ ...session });
    },

    async findSessionByTokenHash(tokenHash) {
      const session = tables.sessions.find(row => row.tokenHash === tokenHash);
      const user = tables.users.find(row => row.id === session?.userId);
      return session && user ? { id: session.id, user: { ...user } } : null;
    },

    listSessions: async (userId, before, limit) =>
      tables.sessions
        .filter(row => row.userId === userId && (!before || row.createdAt < before.createdAt))
        .reverse()
        .slice(0, limit)
        .map(row => ({ ...row })),

    deleteSession: async (userId, sessionId) =>
      remove(tables.sessions, row => row.userId === userId && row.id === sessionId).length > 0,
  };
}
