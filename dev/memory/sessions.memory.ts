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
  };
}
