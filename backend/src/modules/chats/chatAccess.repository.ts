import type { ChatParticipation } from '@samesky/contract';

import { getOnlyRow, type Database } from '../../database/pool';

export interface ChatUserPair {
  chatId: string;
  userId: string;
}

/** The facts that decide what a user may do in a chat. A discussion takes them from its channel. */
export interface ChatAccess extends ChatUserPair, ChatParticipation {
  isPublic: boolean;
  isBanned: boolean;
  /** True in a DM or selfie room where either member has blocked the other. */
  isBlocked: boolean;
  /** Set for a post discussion. */
  post: { id: string; channelId: string; authorId: string } | null;
}

export interface JoinedIds {
  chatIds: string[];
  /** Owned and followed channels. */
  channelIds: string[];
}

export interface ChatAccessRepository {
  /** Omits the pairs whose chat does not exist. */
  listAccess(pairs: ChatUserPair[]): Promise<ChatAccess[]>;
  listJoinedIds(userId: string): Promise<JoinedIds>;
}

export function createChatAccessRepository(database: Database): ChatAccessRepository {
  return {
    async listAccess(pairs) {
      const { rows } = await database.query<ChatAccess>({
        name: 'list-chat-access',
        text: `
          SELECT pair.chat_id AS "chatId", pair.user_id AS "userId", chats.kind, chats.type,
            access.*,
            chats.kind IN ('dm', 'selfie') AND (
              SELECT count(*) > 0
              FROM memberships AS other
              JOIN blocks ON (blocker_id, blocked_id) IN (
                (pair.user_id, other.user_id), (other.user_id, pair.user_id))
              WHERE other.chat_id = chats.id
            ) AS "isBlocked"
          FROM unnest($1::uuid[], $2::uuid[]) AS pair (chat_id, user_id)
          JOIN chats ON chats.id = pair.chat_id
          CROSS JOIN LATERAL (
            SELECT
              (SELECT role FROM memberships WHERE (chat_id, user_id) = (chats.id, pair.user_id)),
              chats.privacy = 'public' AS "isPublic",
              EXISTS (
                SELECT FROM chat_bans WHERE (chat_id, user_id) = (chats.id, pair.user_id)
              ) AS "isBanned",
              NULL::json AS post
            WHERE chats.kind <> 'postDiscussion'
            UNION ALL
            SELECT
              CASE
                WHEN channels.owner_id = pair.user_id THEN 'admin'
                ELSE (
                  SELECT 'publisher' FROM follows
                  WHERE (channel_id, user_id) = (channels.id, pair.user_id)
                )
              END,
              channels.privacy = 'public',
              EXISTS (
                SELECT FROM channel_bans WHERE (channel_id, user_id) = (channels.id, pair.user_id)
              ),
              json_build_object(
                'id', posts.id, 'channelId', channels.id, 'authorId', channels.owner_id)
            FROM posts JOIN channels ON channels.id = posts.channel_id
            WHERE chats.kind = 'postDiscussion' AND posts.discussion_chat_id = chats.id
          ) AS access`,
        values: [pairs.map(pair => pair.chatId), pairs.map(pair => pair.userId)],
      });
      return rows;
    },

    async listJoinedIds(userId) {
      const { rows } = await database.query<JoinedIds>(
        `SELECT
           ARRAY(SELECT chat_id FROM memberships WHERE user_id = $1) AS "chatIds",
           ARRAY(
             SELECT channel_id FROM follows WHERE user_id = $1
             UNION ALL
             SELECT id FROM channels WHERE owner_id = $1
           ) AS "channelIds"`,
        [userId],
      );
      return getOnlyRow(rows);
    },
  };
}
