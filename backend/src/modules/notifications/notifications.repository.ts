import { NOTIFICATION_PREVIEW_LENGTH, type PushPayload } from '@samesky/contract';

import type { Database } from '../../database/pool';
import type { PushToken } from './pushGateway';
import { createRecipientRepository, type RecipientRepository } from './recipients.repository';

export interface NewNotification extends PushPayload {
  id: string;
  userId: string;
  createdAt: Date;
}

/** A notification that the device of `sessionId` has not received. */
export interface NotificationRecord extends NewNotification {
  sessionId: string;
}

export interface NotificationRepository extends RecipientRepository {
  upsertPushToken(token: PushToken): Promise<void>;
  /**
   * Stores each notification for every registered device of its user, replacing one with the same
   * path. No two entries may share `userId` and `path`.
   */
  upsertNotifications(notifications: NewNotification[]): Promise<void>;
  /** Deletes all of the device's notifications. Returns the newest that its user may still see. */
  takeNotifications(sessionId: string, userId: string, limit: number): Promise<NewNotification[]>;
  deleteNotification(sessionId: string, notificationId: string): Promise<void>;
  deleteNotificationsBefore(time: Date): Promise<void>;
}

export function createNotificationRepository(database: Database): NotificationRepository {
  return {
    ...createRecipientRepository(database),

    async upsertPushToken({ sessionId, userId, value }) {
      await database.query(
        `INSERT INTO push_tokens (session_id, user_id, token) VALUES ($1, $2, $3)
         ON CONFLICT (session_id) DO UPDATE SET token = $3`,
        [sessionId, userId, value],
      );
    },

    // The row locks skip a session, message or post that is being deleted, so that it cannot fail
    // the other notifications with a foreign key violation.
    async upsertNotifications(notifications) {
      await database.query(
        `INSERT INTO notifications (id, session_id, type, source_name, path, message_id, post_id,
           created_at)
         SELECT id, session_id, type, "sourceName", path, "messageId", "postId", "createdAt"
         FROM json_to_recordset($1) AS input (id uuid, "userId" uuid, type text, "sourceName" text,
           path text, "messageId" uuid, "postId" uuid, "createdAt" timestamptz)
         JOIN push_tokens ON push_tokens.user_id = "userId"
         WHERE ("messageId" IS NULL
             OR EXISTS (SELECT FROM messages WHERE id = "messageId" FOR KEY SHARE))
           AND ("postId" IS NULL OR EXISTS (SELECT FROM posts WHERE id = "postId" FOR KEY SHARE))
         FOR KEY SHARE OF push_tokens
         ON CONFLICT (session_id, path) DO UPDATE SET id = excluded.id, type = excluded.type,
           source_name = excluded.source_name, message_id = excluded.message_id,
           post_id = excluded.post_id, created_at = excluded.created_at`,
        [JSON.stringify(notifications)],
      );
    },

    async takeNotifications(sessionId, userId, limit) {
      const { rows } = await database.query<NewNotification>(
        `WITH taken AS (DELETE FROM notifications WHERE session_id = $1 RETURNING *)
         SELECT taken.id, $2::uuid AS "userId", type, source_name AS "sourceName", path,
           message_id AS "messageId", post_id AS "postId", taken.created_at AS "createdAt",
           left(coalesce(messages.text, posts.text), $4) AS preview
         FROM taken
         LEFT JOIN messages ON messages.id = message_id
         LEFT JOIN posts ON posts.id = post_id
         WHERE messages.deleted_at IS NULL
           AND NOT EXISTS (
             SELECT FROM blocks JOIN users ON users.id = blocked_id
             WHERE blocker_id = $2 AND type <> 'post' AND username = source_name)
           AND (post_id IS NULL
             OR EXISTS (SELECT FROM follows WHERE (channel_id, user_id) = (posts.channel_id, $2)))
         ORDER BY taken.created_at DESC
         LIMIT $3`,
        [sessionId, userId, limit, NOTIFICATION_PREVIEW_LENGTH],
      );
      return rows;
    },

    async deleteNotification(sessionId, notificationId) {
      await database.query('DELETE FROM notifications WHERE session_id = $1 AND id = $2', [
        sessionId,
        notificationId,
      ]);
    },

    async deleteNotificationsBefore(time) {
      await database.query('DELETE FROM notifications WHERE created_at < $1', [time]);
    },
  };
}
