import { SPEAKER_MAX_COUNT, type ChatKind, type ChatType, type Privacy } from '@samesky/contract';

import type { Database } from '../../database/pool';
import { PUBLIC_USER_JSON, type PublicUserRecord } from '../accounts/accounts.repository';

export interface NewChat {
  id: string;
  kind: ChatKind;
  type: ChatType;
  name: string;
  topicLabels: string[];
  /** Only a group can be public. */
  privacy: Privacy;
  /** Set for groups only. */
  inviteToken: string | null;
  lat: number | null;
  lng: number | null;
  createdBy: string | null;
  createdAt: Date;
}

export interface ChatRecord extends NewChat {
  memberCount: number;
  lastSequence: number;
  /** Messages that are not deleted, thread replies included. */
  messageCount: number;
  messages24h: number;
  lastActivityAt: Date;
}

/** A chat together with one user's state in it. */
export interface ChatView extends ChatRecord {
  lastReadSequence: number;
  isMuted: boolean;
  partner: PublicUserRecord | null;
  speakers: PublicUserRecord[];
}

export type ChatSettings = Omit<NewChat, 'id' | 'kind' | 'createdBy' | 'createdAt'>;

export interface ChatRepository {
  insertChat(chat: NewChat): Promise<void>;
  findChatView(chatId: string, userId: string): Promise<ChatView | null>;
  /** Locks the row until the transaction ends, which serializes changes to the chat's members. */
  lockChat(chatId: string): Promise<ChatRecord | null>;
  updateSettings(chatId: string, settings: ChatSettings): Promise<void>;
  /** Also deletes the chats' memberships and messages, and the post of a discussion. */
  deleteChats(chatIds: string[]): Promise<void>;
}

export const CHAT_COLUMNS = `
  chats.id, chats.kind, chats.type, chats.name, chats.topic_labels AS "topicLabels", chats.privacy,
  chats.invite_token AS "inviteToken", chats.lat, chats.lng, chats.member_count AS "memberCount",
  chats.last_sequence AS "lastSequence", chats.message_count AS "messageCount",
  chats.messages_24h AS "messages24h", chats.last_activity_at AS "lastActivityAt",
  chats.created_by AS "createdBy", chats.created_at AS "createdAt"`;

/** Expects the user's id as `$1`, and that user's row, if any, joined as `memberships`. */
export const CHAT_VIEW_COLUMNS = `
  ${CHAT_COLUMNS},
  coalesce(
    memberships.last_read_sequence,
    (SELECT last_read_sequence FROM discussion_reads WHERE (chat_id, user_id) = (chats.id, $1)),
    chats.last_sequence
  ) AS "lastReadSequence",
  coalesce(memberships.is_muted, false) AS "isMuted",
  (
    SELECT ${PUBLIC_USER_JSON}
    FROM memberships AS other JOIN users ON users.id = other.user_id
    WHERE chats.kind IN ('dm', 'selfie') AND other.chat_id = chats.id AND other.user_id <> $1
  ) AS partner,
  to_json(ARRAY(
    SELECT (SELECT ${PUBLIC_USER_JSON} FROM users WHERE users.id = speaker.user_id)
    FROM memberships AS speaker
    WHERE chats.type = 'interview' AND speaker.chat_id = chats.id
      AND speaker.role IN ('admin', 'publisher')
    ORDER BY speaker.role DESC, speaker.joined_at, speaker.user_id
    LIMIT ${SPEAKER_MAX_COUNT}
  )) AS speakers`;

export function createChatRepository(database: Database): ChatRepository {
  return {
    async insertChat(chat) {
      await database.query(
        `INSERT INTO chats (id, kind, type, name, topic_labels, privacy, invite_token, lat, lng,
           created_by, created_at, last_activity_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $11)`,
        [
          chat.id,
          chat.kind,
          chat.type,
          chat.name,
          chat.topicLabels,
          chat.privacy,
          chat.inviteToken,
          chat.lat,
          chat.lng,
          chat.createdBy,
          chat.createdAt,
        ],
      );
    },

    async findChatView(chatId, userId) {
      const { rows } = await database.query<ChatView>(
        `SELECT ${CHAT_VIEW_COLUMNS}
         FROM chats
         LEFT JOIN memberships ON memberships.chat_id = chats.id AND memberships.user_id = $1
         WHERE chats.id = $2`,
        [userId, chatId],
      );
      return rows[0] ?? null;
    },

    async lockChat(chatId) {
      const { rows } = await database.query<ChatRecord>(
        `SELECT ${CHAT_COLUMNS} FROM chats WHERE id = $1 FOR NO KEY UPDATE`,
        [chatId],
      );
      return rows[0] ?? null;
    },

    async updateSettings(chatId, { type, name, topicLabels, privacy, inviteToken, lat, lng }) {
      await database.query(
        `UPDATE chats
         SET type = $2, name = $3, topic_labels = $4, privacy = $5, invite_token = $6, lat = $7,
           lng = $8
         WHERE id = $1`,
        [chatId, type, name, topicLabels, privacy, inviteToken, lat, lng],
      );
    },

    async deleteChats(chatIds) {
      // A batch of sends locks its chats in id order. Any other order could deadlock with it.
      await database.query(
        `DELETE FROM chats
         WHERE id = ANY (ARRAY(SELECT id FROM chats WHERE id = ANY($1) ORDER BY id FOR UPDATE))`,
        [chatIds],
      );
    },
  };
}
