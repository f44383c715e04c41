import type { Database } from '../../database/pool';
import { CHANNEL_COLUMNS, type ChannelRecord } from '../channels/channels.repository';
import { CHAT_COLUMNS, type ChatRecord } from '../chats/chats.repository';

export interface InvitedChat extends ChatRecord {
  isJoined: boolean;
}

export interface InvitedChannel extends ChannelRecord {
  isJoined: boolean;
}

/** `userId` is null for a request without a session. */
export interface InviteRepository {
  findChatByToken(inviteToken: string, userId: string | null): Promise<InvitedChat | null>;
  findChannelByToken(inviteToken: string, userId: string | null): Promise<InvitedChannel | null>;
}

export function createInviteRepository(database: Database): InviteRepository {
  return {
    async findChatByToken(inviteToken, userId) {
      const { rows } = await database.query<InvitedChat>(
        `SELECT ${CHAT_COLUMNS},
           EXISTS (SELECT FROM memberships WHERE (chat_id, user_id) = (chats.id, $2)) AS "isJoined"
         FROM chats WHERE invite_token = $1`,
        [inviteToken, userId],
      );
      return rows[0] ?? null;
    },

    async findChannelByToken(inviteToken, userId) {
      const { rows } = await database.query<InvitedChannel>(
        `SELECT ${CHANNEL_COLUMNS},
           owner_id IS NOT DISTINCT FROM $2
             OR EXISTS (SELECT FROM follows WHERE (channel_id, user_id) = (channels.id, $2))
             AS "isJoined"
         FROM channels WHERE invite_token = $1`,
        [inviteToken, userId],
      );
      return rows[0] ?? null;
    },
  };
}
