import type { Database } from '../../database/pool';
import { USER_COLUMNS, type UserRecord } from '../accounts/accounts.repository';

export interface SessionRecord {
  id: string;
  userId: string;
  tokenHash: string;
  deviceName: string | null;
  createdAt: Date;
}

export interface SessionWithUser {
  id: string;
  user: UserRecord;
}

export type SessionSummary = Pick<SessionRecord, 'id' | 'deviceName' | 'createdAt'>;

type SessionPosition = Pick<SessionRecord, 'id' | 'createdAt'>;

export interface SessionRepository {
  insertSession(session: SessionRecord): Promise<void>;
  findSessionByTokenHash(tokenHash: string): Promise<SessionWithUser | null>;
  /** Newest first. */
  listSessions(
    userId: string,
    before: SessionPosition | null,
    limit: number,
  ): Promise<SessionSummary[]>;
  /** Returns false if the user has no such session. */
  deleteSession(userId: string, sessionId: string): Promise<boolean>;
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

    async listSessions(userId, before, limit) {
      const { rows } = await database.query<SessionSummary>(
        `SELECT id, device_name AS "deviceName", created_at AS "createdAt"
         FROM sessions
         WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3::uuid))
         ORDER BY created_at DESC, id DESC
         LIMIT $4`,
        [userId, before?.createdAt, before?.id, limit],
      );
      return rows;
    },

    async deleteSession(userId, sessionId) {
      const { rowCount } = await database.query(
        'DELETE FROM sessions WHERE user_id = $1 AND id = $2',
        [userId, sessionId],
      );
      return rowCount === 1;
    },
  };
}
