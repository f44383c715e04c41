import type { Database } from '../../database/pool';

export interface NewSelfieEntry {
  userId: string;
  imageId: string;
  enqueuedAt: Date;
}

export interface SelfieEntryRecord extends NewSelfieEntry {
  /** Null while waiting. */
  matchedChatId: string | null;
  disconnectedAt: Date | null;
}

export interface SelfieEntryView extends SelfieEntryRecord {
  partner: { id: string; username: string; imageId: string } | null;
}

export interface SelfieRepository {
  /** Serializes the transactions that create, match or delete entries, across all instances. */
  lockQueue(): Promise<void>;
  findEntry(userId: string): Promise<SelfieEntryView | null>;
  /** Replaces the user's waiting entry, if there is one. */
  saveWaitingEntry(entry: NewSelfieEntry): Promise<void>;
  /** The longest-waiting other user with no report or block to or from `userId`. */
  findCandidateId(userId: string, enqueuedAfter: Date): Promise<string | null>;
  markMatched(userIds: string[], chatId: string): Promise<void>;
  deleteEntries(userIds: string[]): Promise<void>;
  /** Deletes waiting entries only. Returns their user ids. */
  deleteExpiredEntries(enqueuedUntil: Date): Promise<string[]>;
  listMatchedUserIds(): Promise<string[]>;
  markConnected(userIds: string[]): Promise<void>;
  /** Affects matched entries only, and keeps an earlier `disconnectedAt`. */
  markDisconnected(userIds: string[], disconnectedAt: Date): Promise<void>;
  listDisconnectedUserIds(disconnectedUntil: Date): Promise<string[]>;
}

export function createSelfieRepository(database: Database): SelfieRepository {
  async function queryUserIds(statement: string, values: unknown[] = []): Promise<string[]> {
    const { rows } = await database.query<{ user_id: string }>(statement, values);
    return rows.map(row => row.user_id);
  }

  return {
    // Row locks are not enough: two users who join an empty queue would not see each other's row.
    async lockQueue() {
      await database.query(`SELECT pg_advisory_xact_lock(hashtext('selfie_entries'))`);
    },

    async findEntry(userId) {
      const { rows } = await database.query<SelfieEntryView>(
        `SELECT user_id AS "userId", image_id AS "imageId", matched_chat_id AS "matchedChatId",
           enqueued_at AS "enqueuedAt", disconnected_at AS "disconnectedAt",
           (
             SELECT json_build_object(
               'id', users.id, 'username', users.username, 'imageId', other.image_id)
             FROM selfie_entries AS other JOIN users ON users.id = other.user_id
             WHERE other.matched_chat_id = entry.matched_chat_id AND other.user_id <> $1
           ) AS partner
         FROM selfie_entries AS entry WHERE user_id = $1`,
        [userId],
      );
      return rows[0] ?? null;
    },

    async saveWaitingEntry({ userId, imageId, enqueuedAt }) {
      await database.query(
        `INSERT INTO selfie_entries (user_id, image_id, enqueued_at) VALUES ($1, $2, $3)
         ON CONFLICT (user_id) DO UPDATE SET image_id = $2, enqueued_at = $3`,
        [userId, imageId, enqueuedAt],
      );
    },

    async findCandidateId(userId, enqueuedAfter) {
      const [candidateId] = await queryUserIds(
        `SELECT user_id FROM selfie_entries AS entry
         WHERE matched_chat_id IS NULL AND enqueued_at > $2 AND user_id <> $1
           AND NOT EXISTS (
             SELECT FROM blocks
             WHERE (blocker_id, blocked_id) IN (($1, entry.user_id), (entry.user_id, $1)))
           AND NOT EXISTS (
             SELECT FROM reports
             WHERE (reporter_id, target_user_id) IN (($1, entry.user_id), (entry.user_id, $1)))
         ORDER BY enqueued_at LIMIT 1`,
        [userId, enqueuedAfter],
      );
      return candidateId ?? null;
    },

    async markMatched(userIds, chatId) {
      await database.query(
        'UPDATE selfie_entries SET matched_chat_id = $2 WHERE user_id = ANY($1)',
        [userIds, chatId],
      );
    },

    async deleteEntries(userIds) {
      await database.query('DELETE FROM selfie_entries WHERE user_id = ANY($1)', [userIds]);
    },

    deleteExpiredEntries: enqueuedUntil =>
      queryUserIds(
        `DELETE FROM selfie_entries WHERE matched_chat_id IS NULL AND enqueued_at <= $1
         RETURNING user_id`,
        [enqueuedUntil],
      ),

    listMatchedUserIds: () =>
      queryUserIds('SELECT user_id FROM selfie_entries WHERE matched_chat_id IS NOT NULL'),

    async markConnected(userIds) {
      await database.query(
        `UPDATE selfie_entries SET disconnected_at = NULL
         WHERE user_id = ANY($1) AND disconnected_at IS NOT NULL`,
        [userIds],
      );
    },

    async markDisconnected(userIds, disconnectedAt) {
      await database.query(
        `UPDATE selfie_entries SET disconnected_at = $2
         WHERE user_id = ANY($1) AND matched_chat_id IS NOT NULL AND disconnected_at IS NULL`,
        [userIds, disconnectedAt],
      );
    },

    listDisconnectedUserIds: disconnectedUntil =>
      queryUserIds('SELECT user_id FROM selfie_entries WHERE disconnected_at <= $1', [
        disconnectedUntil,
      ]),
  };
}
