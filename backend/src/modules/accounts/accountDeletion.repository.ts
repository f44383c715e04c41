import type { Database } from '../../database/pool';

export interface AccountDeletionRepository {
  /** Atomically revokes the sessions, clears the email and hides the profile. */
  startDeletion(userId: string, startedAt: Date): Promise<void>;
  /** The ids of the users whose deletion is unfinished. */
  listUnfinishedDeletions(startedBefore: Date): Promise<string[]>;
  listOwnedChannelIds(userId: string): Promise<string[]>;
  /** Fails while the user has a membership, follow, channel or message. Other rows cascade. */
  deleteUser(userId: string): Promise<void>;
}

export function createAccountDeletionRepository(database: Database): AccountDeletionRepository {
  return {
    async startDeletion(userId, startedAt) {
      await database.query(
        `WITH revoked_sessions AS (DELETE FROM sessions WHERE user_id = $1)
         UPDATE users SET deletion_started_at = $2, email = NULL, profile_shared = false
         WHERE id = $1`,
        [userId, startedAt],
      );
    },

    async listUnfinishedDeletions(startedBefore) {
      const { rows } = await database.query<{ id: string }>(
        'SELECT id FROM users WHERE deletion_started_at < $1',
        [startedBefore],
      );
      return rows.map(row => row.id);
    },

    async listOwnedChannelIds(userId) {
      const { rows } = await database.query<{ id: string }>(
        'SELECT id FROM channels WHERE owner_id = $1',
        [userId],
      );
      return rows.map(row => row.id);
    },

    async deleteUser(userId) {
      // Other users' undelivered notifications name their sender without a foreign key.
      await database.query(
        `WITH deleted_user AS (DELETE FROM users WHERE id = $1 RETURNING username)
         DELETE FROM notifications USING deleted_user
         WHERE type <> 'post' AND source_name = deleted_user.username`,
        [userId],
      );
    },
  };
}
