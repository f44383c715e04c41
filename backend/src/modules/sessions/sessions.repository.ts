import type { Database } from '../../database/pool';
import { USER_COLUMNS, type UserRecord } from '../accounts/accounts.repository';

export interface SessionRecord {
  id: string;
  userId: string;
  tokenHash: string;
  deviceName: string | null;
  createdAt: Date;
}

export interface Session {
  id: string;
  user: UserRecord;
}

export interface SessionRepository {
  insertSession(session: SessionRecord): Promise<void>;
  findSessionByTokenHash(tokenHash: string): Promise<Session | null>;
}

export function createSessionRepository(database: Database): SessionRepository {
  return {
    async insertSession({ id, userId, tokenHash, deviceName, createdAt }) {
      await database.query(
        `INSERT INTO sessions (id, user_id, token_hash, device_name, created_at)
         VALUES ($1, $2, $3, $4, $5)`,
        [id, userId, tokenHash, deviceName, createdAt],
      );
    },

    async findSessionByTokenHash(tokenHash) {
      const { rows } = await database.query<UserRecord & { sessionId: string }>(
        `SELECT sessions.id AS "sessionId", ${USER_COLUMNS}
         FROM sessions JOIN users ON users.id = sessions.user_id
         WHERE sessions.token_hash = $1`,
        [tokenHash],
      );
      if (!rows[0]) return null;
      const { sessionId, ...user } = rows[0];
      return { id: sessionId, user };
    },
  };
}
