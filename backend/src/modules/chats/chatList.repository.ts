import { CHAT_PREVIEW_MAX_LENGTH, CHAT_UNREAD_MAX_COUNT, type Role } from '@samesky/contract';

import type { Database } from '../../database/pool';
import { PUBLIC_USER_JSON, type PublicUserRecord } from '../accounts/accounts.repository';
import { CHAT_VIEW_COLUMNS, type ChatView } from './chats.repository';

export interface ChatListRecord extends ChatView {
  role: Role;
  joinedAt: Date;
  isBlocked: boolean;
  unreadCount: number;
  lastMessage: {
    id: string;
    sequence: number;
    sender: PublicUserRecord;
    text: string | null;
    hasImage: boolean;
    /** ISO 8601, with any UTC offset. */
    createdAt: string;
  } | null;
}

export interface ChatListRepository {
  /** The user's groups and DMs, most recently active first. Omits DMs with users they blocked. */
  listChats(
    userId: string,
    position: Pick<ChatListRecord, 'lastActivityAt' | 'id'> | null,
    limit: number,
  ): Promise<ChatListRecord[]>;
}

/** The messages of the row `chats` that the list takes into account for the user `$1`. */
const LISTED_MESSAGE_CONDITION = `
  messages.chat_id = chats.id AND messages.parent_id IS NULL AND messages.deleted_at IS NULL
  AND messages.sender_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = $1)`;

/**
 * The average chat has fewer messages than the bound, so with a constant limit the planner may read
 * and sort a chat's whole unread history. A subquery makes it pick an index scan that stops early.
 */
const UNREAD_LIMIT = `(SELECT ${CHAT_UNREAD_MAX_COUNT})`;

export function createChatListRepository(database: Database): ChatListRepository {
  return {
    async listChats(userId, position, limit) {
      const { rows } = await database.query<ChatListRecord>(
        `WITH page AS (
           SELECT chats.id, partner.user_id AS partner_id
           FROM memberships
           JOIN chats ON chats.id = memberships.chat_id
           LEFT JOIN LATERAL (
             SELECT other.user_id FROM memberships AS other
             WHERE chats.kind = 'dm' AND other.chat_id = chats.id AND other.user_id <> $1
             LIMIT 1
           ) AS partner ON true
           WHERE memberships.user_id = $1 AND chats.kind IN ('group', 'dm')
             AND ($2::timestamptz IS NULL OR (chats.last_activity_at, chats.id) < ($2, $3::uuid))
             AND NOT EXISTS (
               SELECT FROM blocks WHERE (blocker_id, blocked_id) = ($1, partner.user_id)
             )
           ORDER BY chats.last_activity_at DESC, chats.id DESC
           LIMIT $4
         )
         SELECT ${CHAT_VIEW_COLUMNS}, memberships.role, memberships.joined_at AS "joinedAt",
           EXISTS (
             SELECT FROM blocks WHERE (blocker_id, blocked_id) = (page.partner_id, $1)
           ) AS "isBlocked",
           (
             SELECT count(*)::integer FROM (
               SELECT FROM messages
               WHERE ${LISTED_MESSAGE_CONDITION} AND messages.sender_id <> $1
                 AND messages.sequence > memberships.last_read_sequence
               ORDER BY messages.sequence
               LIMIT ${UNREAD_LIMIT}
             ) AS unread
           ) AS "unreadCount",
           (
             SELECT json_build_object(
               'id', messages.id,
               'sequence', messages.sequence,
               'sender', (SELECT ${PUBLIC_USER_JSON} FROM users WHERE id = messages.sender_id),
               'text', left(messages.text, ${CHAT_PREVIEW_MAX_LENGTH}),
               'hasImage', messages.image_id IS NOT NULL,
               'createdAt', messages.created_at)
             FROM messages
             WHERE ${LISTED_MESSAGE_CONDITION}
             ORDER BY messages.sequence DESC
             LIMIT 1
           ) AS "lastMessage"
         FROM page
         JOIN chats ON chats.id = page.id
         JOIN memberships ON (memberships.chat_id, memberships.user_id) = (page.id, $1)
         ORDER BY chats.last_activity_at DESC, chats.id DESC`,
        [userId, position?.lastActivityAt, position?.id, limit],
      );
      return rows;
    },
  };
}
