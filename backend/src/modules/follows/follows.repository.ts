import type { Database } from '../../database/pool';
import { PUBLIC_USER_JSON, type PublicUserRecord } from '../accounts/accounts.repository';

interface NewFollow {
  channelId: string;
  userId: string;
  createdAt: Date;
}

export interface FollowRecord extends NewFollow {
  isMuted: boolean;
  lastReadSequence: number;
}

export interface FollowerView extends NewFollow {
  user: PublicUserRecord;
}

export interface FollowRepository {
  /** Counts the follower and marks the existing posts as read. */
  insertFollow(follow: NewFollow): Promise<void>;
  /** Returns false if the user did not follow the channel. */
  deleteFollow(channelId: string, userId: string): Promise<boolean>;
  setMuted(channelId: string, userId: string, isMuted: boolean): Promise<void>;
  /** Returns the new cursor, which never passes the last post, or null if it did not move. */
  advanceReadCursor(channelId: string, userId: string, sequence: number): Promise<number | null>;
  /** Newest first. */
  listFollowers(
    channelId: string,
    before: { createdAt: Date; userId: string } | null,
    limit: number,
  ): Promise<FollowerView[]>;
}

export function createFollowRepository(database: Database): FollowRepository {
  return {
    async insertFollow({ channelId, userId, createdAt }) {
      await database.query(
        `WITH channel AS (
           UPDATE channels SET follower_count = follower_count + 1 WHERE id = $1
           RETURNING id, last_sequence
         )
         INSERT INTO follows (channel_id, user_id, last_read_sequence, created_at)
         SELECT id, $2, last_sequence, $3 FROM channel`,
        [channelId, userId, createdAt],
      );
    },

    async deleteFollow(channelId, userId) {
      const { rowCount } = await database.query(
        `WITH deleted AS (
           DELETE FROM follows WHERE (channel_id, user_id) = ($1, $2) RETURNING channel_id
         )
         UPDATE channels SET follower_count = follower_count - 1
         WHERE id = (SELECT channel_id FROM deleted)`,
        [channelId, userId],
      );
      return rowCount === 1;
    },

    async setMuted(channelId, userId, isMuted) {
      await database.query(
        'UPDATE follows SET is_muted = $3 WHERE (channel_id, user_id) = ($1, $2)',
        [channelId, userId, isMuted],
      );
    },

    async advanceReadCursor(channelId, userId, sequence) {
      const { rows } = await database.query<{ lastReadSequence: number }>(
        `UPDATE follows SET last_read_sequence = least($3, channels.last_sequence)
         FROM channels
         WHERE channels.id = $1 AND (follows.channel_id, follows.user_id) = ($1, $2)
           AND follows.last_read_sequence < least($3, channels.last_sequence)
         RETURNING follows.last_read_sequence AS "lastReadSequence"`,
        [channelId, userId, sequence],
      );
      return rows[0]?.lastReadSequence ?? null;
    },

    async listFollowers(channelId, before, limit) {
      const { rows } = await database.query<FollowerView>(
        `SELECT follows.channel_id AS "channelId", follows.user_id AS "userId",
           follows.created_at AS "createdAt", ${PUBLIC_USER_JSON} AS "user"
         FROM follows JOIN users ON users.id = follows.user_id
         WHERE follows.channel_id = $1
           AND ($2::timestamptz IS NULL OR (follows.created_at, follows.user_id) < ($2, $3::uuid))
         ORDER BY follows.created_at DESC, follows.user_id DESC
         LIMIT $4`,
        [channelId, before?.createdAt, before?.userId, limit],
      );
      return rows;
    },
  };
}
