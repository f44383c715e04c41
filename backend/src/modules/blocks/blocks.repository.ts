import type { Database } from '../../database/pool';
import { PUBLIC_USER_COLUMNS, type PublicUserRecord } from '../accounts/accounts.repository';

export interface BlockRecord {
  blockerId: string;
  blockedId: string;
  createdAt: Date;
}

export interface BlockRepository {
  /** Does nothing if the block exists. */
  insertBlock(block: BlockRecord): Promise<void>;
  deleteBlock(blockerId: string, blockedId: string): Promise<void>;
  /** In order of username. */
  listBlockedUsers(
    blockerId: string,
    afterUsername: string | null,
    limit: number,
  ): Promise<PublicUserRecord[]>;
  /** The users who have blocked any of `blockedIds`. */
  listBlockerIds(blockedIds: string[]): Promise<string[]>;
  hasBlocked(blockerId: string, blockedId: string): Promise<boolean>;
  isEitherBlocked(firstUserId: string, secondUserId: string): Promise<boolean>;
}

export function createBlockRepository(database: Database): BlockRepository {
  return {
    async insertBlock({ blockerId, blockedId, createdAt }) {
      await database.query(
        `INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING`,
        [blockerId, blockedId, createdAt],
      );
    },

    async deleteBlock(blockerId, blockedId) {
      await database.query('DELETE FROM blocks WHERE (blocker_id, blocked_id) = ($1, $2)', [
        blockerId,
        blockedId,
      ]);
    },

    async listBlockedUsers(blockerId, afterUsername, limit) {
      const { rows } = await database.query<PublicUserRecord>(
        `SELECT ${PUBLIC_USER_COLUMNS}
         FROM blocks JOIN users ON users.id = blocks.blocked_id
         WHERE blocks.blocker_id = $1 AND ($2::text IS NULL OR users.username > $2)
         ORDER BY users.username
         LIMIT $3`,
        [blockerId, afterUsername, limit],
      );
      return rows;
    },

    async listBlockerIds(blockedIds) {
      const { rows } = await database.query<{ blockerId: string }>(
        'SELECT blocker_id AS "blockerId" FROM blocks WHERE blocked_id = ANY($1)',
        [blockedIds],
      );
      return rows.map(row => row.blockerId);
    },

    async hasBlocked(blockerId, blockedId) {
      const { rows } = await database.query(
        'SELECT FROM blocks WHERE (blocker_id, blocked_id) = ($1, $2)',
        [blockerId, blockedId],
      );
      return rows.length > 0;
    },

    async isEitherBlocked(firstUserId, secondUserId) {
      const { rows } = await database.query(
        'SELECT FROM blocks WHERE (blocker_id, blocked_id) IN (($1, $2), ($2, $1))',
        [firstUserId, secondUserId],
      );
      return rows.length > 0;
    },
  };
}
