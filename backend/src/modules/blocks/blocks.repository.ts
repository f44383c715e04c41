import type { Database } from '../../database/pool';

export interface BlockRecord {
  blockerId: string;
  blockedId: string;
  createdAt: Date;
}

export interface BlockRepository {
  isEitherBlocked(firstUserId: string, secondUserId: string): Promise<boolean>;
}

export function createBlockRepository(database: Database): BlockRepository {
  return {
    async isEitherBlocked(firstUserId, secondUserId) {
      const { rows } = await database.query(
        'SELECT FROM blocks WHERE (blocker_id, blocked_id) IN (($1, $2), ($2, $1))',
        [firstUserId, secondUserId],
      );
      return rows.length > 0;
    },
  };
}
