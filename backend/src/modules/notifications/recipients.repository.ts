import type { Database } from '../../database/pool';

interface MessageRecipient {
  messageId: string;
  userId: string;
}

export interface FanoutBatch {
  postId: string;
  postText: string;
  channelId: string;
  channelName: string;
  /** In ascending order. */
  followerIds: string[];
}

/** Finds who is to be notified. A mute, or a block to or from the author, leaves a user out. */
export interface RecipientRepository {
  /** A message has at most one: the DM's other member, or the author of the thread's root. */
  listMessageRecipients(messageIds: string[]): Promise<MessageRecipient[]>;
  /** Call this in the transaction that inserts the post. A job then notifies the followers. */
  enqueuePostFanout(postId: string): Promise<void>;
  /** Locks the fan-out with the fewest batches, so that a large channel delays no small one. */
  lockNextFanoutBatch(batchSize: number): Promise<FanoutBatch | null>;
  advanceFanout(postId: string, lastUserId: string): Promise<void>;
  deleteFanout(postId: string): Promise<void>;
}

export function createRecipientRepository(database: Database): RecipientRepository {
  return {
    async listMessageRecipients(messageIds) {
      const { rows } = await database.query<MessageRecipient>(
        `WITH candidates AS MATERIALIZED (
           SELECT messages.id, messages.chat_id, messages.sender_id,
             CASE WHEN chats.kind = 'dm'
               THEN (
                 SELECT user_id FROM memberships
                 WHERE chat_id = chats.id AND user_id <> messages.sender_id)
               ELSE (SELECT sender_id FROM messages AS root WHERE root.id = messages.parent_id)
             END AS recipient_id
           FROM messages JOIN chats ON chats.id = messages.chat_id
           WHERE messages.id = ANY($1)
         )
         SELECT candidates.id AS "messageId", recipient_id AS "userId"
         FROM candidates
         LEFT JOIN memberships
           ON (memberships.chat_id, memberships.user_id) = (candidates.chat_id, recipient_id)
         LEFT JOIN posts ON posts.discussion_chat_id = candidates.chat_id
         LEFT JOIN channels ON channels.id = posts.channel_id
         LEFT JOIN follows ON (follows.channel_id, follows.user_id) = (channels.id, recipient_id)
         WHERE recipient_id <> sender_id
           AND (NOT memberships.is_muted OR NOT follows.is_muted OR owner_id = recipient_id)
           AND NOT EXISTS (
             SELECT FROM blocks WHERE (blocker_id, blocked_id) IN (
               (recipient_id, sender_id), (sender_id, recipient_id)))`,
        [messageIds],
      );
      return rows;
    },

    async enqueuePostFanout(postId) {
      await database.query('INSERT INTO post_fanouts (post_id) VALUES ($1)', [postId]);
    },

    async lockNextFanoutBatch(batchSize) {
      const { rows } = await database.query<FanoutBatch>(
        `WITH fanout AS (
           SELECT * FROM post_fanouts ORDER BY batch_count LIMIT 1 FOR UPDATE SKIP LOCKED
         )
         SELECT posts.id AS "postId", posts.text AS "postText", channels.id AS "channelId",
           channels.name AS "channelName",
           ARRAY(
             SELECT user_id FROM follows
             WHERE channel_id = channels.id AND user_id > fanout.last_user_id AND NOT is_muted
               AND NOT EXISTS (
                 SELECT FROM blocks WHERE (blocker_id, blocked_id) = (user_id, channels.owner_id))
               AND NOT EXISTS (
                 SELECT FROM blocks WHERE (blocker_id, blocked_id) = (channels.owner_id, user_id))
             ORDER BY user_id
             LIMIT $1
           ) AS "followerIds"
         FROM fanout
         JOIN posts ON posts.id = fanout.post_id
         JOIN channels ON channels.id = posts.channel_id`,
        [batchSize],
      );
      return rows[0] ?? null;
    },

    async advanceFanout(postId, lastUserId) {
      await database.query(
        `UPDATE post_fanouts SET last_user_id = $2, batch_count = batch_count + 1
         WHERE post_id = $1`,
        [postId, lastUserId],
      );
    },

    async deleteFanout(postId) {
      await database.query('DELETE FROM post_fanouts WHERE post_id = $1', [postId]);
    },
  };
}
