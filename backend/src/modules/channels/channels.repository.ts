import {
  POST_UNREAD_MAX_COUNT,
  type Channel,
  type ChannelListItem,
  type Privacy,
} from '@samesky/contract';

import type { Database } from '../../database/pool';
import { PUBLIC_USER_JSON, type PublicUserRecord } from '../accounts/accounts.repository';

/** The fields that the owner can change. */
export interface ChannelSettings {
  name: string;
  description: string;
  privacy: Privacy;
  inviteToken: string;
  tag: string | null;
  imageId: string | null;
  lat: number | null;
  lng: number | null;
}

interface NewChannel extends ChannelSettings {
  id: string;
  ownerId: string;
  createdAt: Date;
}

export interface ChannelRecord extends NewChannel {
  followerCount: number;
  lastSequence: number;
  lastActivityAt: Date;
}

/** A channel together with one user's state in it. */
export interface ChannelView extends ChannelRecord {
  owner: PublicUserRecord;
  pinnedPostId: string | null;
  role: Channel['role'];
  isMuted: boolean;
  isBanned: boolean;
}

export interface ChannelListView extends ChannelView {
  unreadCount: number;
  lastPost: ChannelListItem['lastPost'];
}

export interface ChannelRepository {
  insertChannel(channel: NewChannel): Promise<void>;
  findChannelView(channelId: string, userId: string): Promise<ChannelView | null>;
  /** The channels that the user owns or follows, most recently active first. */
  listJoinedChannels(
    userId: string,
    before: { lastActivityAt: Date; id: string } | null,
    limit: number,
  ): Promise<ChannelListView[]>;
  /** Serializes changes to a channel's settings, followers and posts until the transaction ends. */
  lockChannel(channelId: string): Promise<void>;
  updateChannel(channelId: string, settings: ChannelSettings): Promise<void>;
  /** Also deletes the channel's follows and bans. Its posts must be deleted first. */
  deleteChannel(channelId: string): Promise<void>;
}

export const CHANNEL_COLUMNS = `
  channels.id, channels.owner_id AS "ownerId", channels.name, channels.description,
  channels.privacy, channels.invite_token AS "inviteToken", channels.tag,
  channels.image_id AS "imageId", channels.lat, channels.lng,
  channels.follower_count AS "followerCount", channels.last_sequence AS "lastSequence",
  channels.last_activity_at AS "lastActivityAt", channels.created_at AS "createdAt"`;

/** Expects the user's id as `$1`, and that user's row, if any, joined as `follows`. */
const CHANNEL_VIEW_COLUMNS = `
  ${CHANNEL_COLUMNS},
  (SELECT ${PUBLIC_USER_JSON} FROM users WHERE users.id = channels.owner_id) AS owner,
  (SELECT id FROM posts WHERE posts.channel_id = channels.id AND is_pinned) AS "pinnedPostId",
  CASE
    WHEN channels.owner_id = $1 THEN 'owner'
    WHEN follows.user_id IS NOT NULL THEN 'follower'
  END AS role,
  coalesce(follows.is_muted, false) AS "isMuted",
  EXISTS (SELECT FROM channel_bans WHERE (channel_id, user_id) = (channels.id, $1)) AS "isBanned"`;

function getSettingValues(settings: ChannelSettings): unknown[] {
  const { name, description, privacy, inviteToken, tag, imageId, lat, lng } = settings;
  return [name, description, privacy, inviteToken, tag, imageId, lat, lng];
}

export function createChannelRepository(database: Database): ChannelRepository {
  return {
    async insertChannel(channel) {
      await database.query(
        `INSERT INTO channels (id, owner_id, created_at, last_activity_at, name, description,
           privacy, invite_token, tag, image_id, lat, lng)
         VALUES ($1, $2, $3, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
        [channel.id, channel.ownerId, channel.createdAt, ...getSettingValues(channel)],
      );
    },

    async findChannelView(channelId, userId) {
      const { rows } = await database.query<ChannelView>(
        `SELECT ${CHANNEL_VIEW_COLUMNS}
         FROM channels
         LEFT JOIN follows ON follows.channel_id = channels.id AND follows.user_id = $1
         WHERE channels.id = $2`,
        [userId, channelId],
      );
      return rows[0] ?? null;
    },

    async listJoinedChannels(userId, before, limit) {
      const { rows } = await database.query<ChannelListView>(
        `SELECT ${CHANNEL_VIEW_COLUMNS},
           (
             SELECT count(*)::integer FROM (
               SELECT FROM posts
               WHERE posts.channel_id = channels.id AND sequence > follows.last_read_sequence
               ORDER BY sequence LIMIT ${POST_UNREAD_MAX_COUNT}
             ) AS unread_posts
           ) AS "unreadCount",
           (
             SELECT json_build_object(
               'id', id, 'sequence', sequence, 'text', text, 'hasImage', image_id IS NOT NULL)
             FROM posts WHERE posts.channel_id = channels.id
             ORDER BY sequence DESC LIMIT 1
           ) AS "lastPost"
         FROM (
           SELECT channel_id FROM follows WHERE user_id = $1
           UNION ALL
           SELECT id FROM channels WHERE owner_id = $1
         ) AS joined
         JOIN channels ON channels.id = joined.channel_id
         LEFT JOIN follows ON follows.channel_id = channels.id AND follows.user_id = $1
         WHERE $2::timestamptz IS NULL OR (channels.last_activity_at, channels.id) < ($2, $3::uuid)
         ORDER BY channels.last_activity_at DESC, channels.id DESC
         LIMIT $4`,
        [userId, before?.lastActivityAt, before?.id, limit],
      );
      return rows;
    },

    async lockChannel(channelId) {
      await database.query('SELECT FROM channels WHERE id = $1 FOR NO KEY UPDATE', [channelId]);
    },

    async updateChannel(channelId, settings) {
      await database.query(
        `UPDATE channels
         SET (name, description, privacy, invite_token, tag, image_id, lat, lng) =
           ($2, $3, $4, $5, $6, $7, $8, $9)
         WHERE id = $1`,
        [channelId, ...getSettingValues(settings)],
      );
    },

    async deleteChannel(channelId) {
      await database.query('DELETE FROM channels WHERE id = $1', [channelId]);
    },
  };
}
