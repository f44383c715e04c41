import type { Database } from '../../database/pool';
import { CHANNEL_COLUMNS, type ChannelRecord } from '../channels/channels.repository';
import { CHAT_COLUMNS, type ChatRecord } from '../chats/chats.repository';

export interface ProfileRepository {
  /** Most recently joined first. */
  listPublicChats(userId: string, limit: number): Promise<ChatRecord[]>;
  /** The user's own channels, then the followed ones, each most recent first. */
  listPublicChannels(userId: string, limit: number): Promise<ChannelRecord[]>;
}

export function createProfileRepository(database: Database): ProfileRepository {
  return {
    async listPublicChats(userId, limit) {
      const { rows } = await database.query<ChatRecord>(
        `SELECT ${CHAT_COLUMNS}
         FROM memberships JOIN chats ON chats.id = memberships.chat_id
         WHERE memberships.user_id = $1 AND chats.privacy = 'public'
         ORDER BY memberships.joined_at DESC, chats.id
         LIMIT $2`,
        [userId, limit],
      );
      return rows;
    },

    async listPublicChannels(userId, limit) {
      const { rows } = await database.query<ChannelRecord>(
        `SELECT ${CHANNEL_COLUMNS}
         FROM (
           SELECT id, created_at FROM channels WHERE owner_id = $1
           UNION ALL
           SELECT channel_id, created_at FROM follows WHERE user_id = $1
         ) AS joined
         JOIN channels ON channels.id = joined.id
         WHERE channels.privacy = 'public'
         ORDER BY channels.owner_id = $1 DESC, joined.created_at DESC, channels.id
         LIMIT $2`,
        [userId, limit],
      );
      return rows;
    },
  };
}
