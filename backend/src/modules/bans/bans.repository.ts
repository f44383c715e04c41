import type { Database } from '../../database/pool';
import { PUBLIC_USER_COLUMNS, type PublicUserRecord } from '../accounts/accounts.repository';

/** The bans of either chats or channels. `targetId` is the id of that chat or channel. */
export interface BanRepository {
  /** Ignores an existing ban. */
  insertBan(targetId: string, userId: string): Promise<void>;
  deleteBan(targetId: string, userId: string): Promise<void>;
  /** Ordered by username. */
  listBannedUsers(
    targetId: string,
    afterUsername: string | null,
    limit: number,
  ): Promise<PublicUserRecord[]>;
}

export function createBanRepository(
  database: Database,
  table: 'chat_bans' | 'channel_bans',
): BanRepository {
  const targetColumn = table === 'chat_bans' ? 'chat_id' : 'channel_id';

  return {
    async insertBan(targetId, userId) {
      await database.query(
        `INSERT INTO ${table} (${targetColumn}, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING`,
        [targetId, userId],
      );
    },

    async deleteBan(targetId, userId) {
      await database.query(`DELETE FROM ${table} WHERE (${targetColumn}, user_id) = ($1, $2)`, [
        targetId,
        userId,
      ]);
    },

    async listBannedUsers(targetId, afterUsername, limit) {
      const { rows } = await database.query<PublicUserRecord>(
        `SELECT ${PUBLIC_USER_COLUMNS} FROM ${table} JOIN users ON users.id = user_id
         WHERE ${targetColumn} = $1 AND ($2::text IS NULL OR users.username > $2)
         ORDER BY users.username LIMIT $3`,
        [targetId, afterUsername, limit],
      );
      return rows;
    },
  };
}
