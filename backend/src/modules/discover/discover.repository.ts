import { DISCOVER_RADIUS_KM } from '@samesky/contract';

import type { Database } from '../../database/pool';
import {
  createRadiusFilter,
  getRankingOrder,
  getViewerValues,
  LISTING_COLUMNS,
  LISTING_TABLES,
  selectTopRows,
  selectTopMatches,
  type ListingKind,
  type ListingRecord,
  type Ranking,
  type Viewer,
} from './listings.sql';

export interface SearchTerms {
  text: string;
  /** The stored form of `text` as a label, which differs for a synonym. It also matches. */
  label: string;
  allowsTypos: boolean;
}

interface ChannelPosition {
  memberCount: number;
  id: string;
}

interface ChatActivity {
  chatId: string;
  messages24h: number;
}

/** No list holds a chat or channel from which the viewer is banned. */
export interface DiscoverRepository {
  /** Chats by `messages24h`, then by members; channels by followers. */
  listPopular(viewer: Viewer, kind: ListingKind, limit: number): Promise<ListingRecord[]>;
  /** As `listPopular`, within `DISCOVER_RADIUS_KM` of the viewer. */
  listNearby(viewer: Viewer, kind: ListingKind, limit: number): Promise<ListingRecord[]>;
  /** Continues the channels of `listPopular`. */
  listChannelsAfter(
    viewer: Viewer,
    position: ChannelPosition,
    limit: number,
  ): Promise<ListingRecord[]>;
  /** Those whose whole name is the text come first, then the largest. */
  listMatches(
    viewer: Viewer,
    kind: ListingKind,
    terms: SearchTerms,
    limit: number,
  ): Promise<ListingRecord[]>;
  /** Counts the messages after `windowStart`, for the chats whose stored count differs. */
  listChangedActivity(windowStart: Date): Promise<ChatActivity[]>;
  updateActivity(activities: ChatActivity[]): Promise<void>;
}

const SIZE_RANKING: Ranking = {
  table: 'listings',
  scope: 'kind = $4',
  columns: ['member_count'],
  limit: '$5',
};
const ACTIVITY_RANKING: Ranking = { ...SIZE_RANKING, columns: ['messages_24h', 'member_count'] };

const SIZE_ORDER = getRankingOrder(['"memberCount"']);
const ACTIVITY_ORDER = getRankingOrder(['"messages24h"', '"memberCount"']);

function selectListings(rowQuery: string, order: string): string {
  return `
    SELECT ${LISTING_COLUMNS} FROM ${LISTING_TABLES}
    WHERE listings.id = ANY (ARRAY(SELECT id FROM (${rowQuery}) AS top_rows))
    ORDER BY ${order} LIMIT $5`;
}

export function createDiscoverRepository(database: Database): DiscoverRepository {
  return {
    async listPopular(viewer, kind, limit) {
      const { rows } = await database.query<ListingRecord>(
        selectListings(selectTopRows(ACTIVITY_RANKING), ACTIVITY_ORDER),
        [...getViewerValues(viewer), kind, limit],
      );
      return rows;
    },

    async listNearby(viewer, kind, limit) {
      const nearby = selectTopMatches(ACTIVITY_RANKING, createRadiusFilter(DISCOVER_RADIUS_KM));
      const { rows } = await database.query<ListingRecord>(selectListings(nearby, ACTIVITY_ORDER), [
        ...getViewerValues(viewer),
        kind,
        limit,
      ]);
      return rows;
    },

    async listChannelsAfter(viewer, { memberCount, id }, limit) {
      const scope = 'kind = $4 AND (member_count, id) < ($6, $7)';
      const { rows } = await database.query<ListingRecord>(
        selectListings(selectTopRows({ ...SIZE_RANKING, scope }), SIZE_ORDER),
        [...getViewerValues(viewer), 'channel', limit, memberCount, id],
      );
      return rows;
    },

    async listMatches(viewer, kind, { text, label, allowsTypos }, limit) {
      const nameMatches = selectTopRows({
        ...SIZE_RANKING,
        scope: 'kind = $4 AND folded_name = fold_text($6)',
      });
      const wordMatches = selectTopMatches(SIZE_RANKING, {
        condition: 'words @@ (SELECT query FROM search)',
      });
      const { rows } = await database.query<ListingRecord>(
        selectListings(
          `WITH search AS MATERIALIZED (
             SELECT CASE
               WHEN split_words($6) = split_words($7) THEN build_search_query($6, $8)
               ELSE build_search_query($6, $8) || build_search_query($7, false)
             END AS query
           )
           (${nameMatches}) UNION (${wordMatches})`,
          `listings.folded_name = fold_text($6) DESC, ${SIZE_ORDER}`,
        ),
        [...getViewerValues(viewer), kind, limit, text, label, allowsTypos],
      );
      return rows;
    },

    async listChangedActivity(windowStart) {
      const { rows } = await database.query<ChatActivity>(
        `SELECT id AS "chatId", coalesce(counted.messages_24h, 0) AS "messages24h"
         FROM (
           SELECT chat_id AS id, count(*)::integer AS messages_24h FROM messages
           WHERE created_at > $1 AND deleted_at IS NULL
           GROUP BY chat_id
         ) AS counted
         FULL JOIN (SELECT id, messages_24h FROM chats WHERE messages_24h > 0) AS stored USING (id)
         WHERE counted.messages_24h IS DISTINCT FROM stored.messages_24h`,
        [windowStart],
      );
      return rows;
    },

    async updateActivity(activities) {
      // Locking in id order prevents a deadlock with other statements that update several chats.
      await database.query(
        `WITH locked AS (SELECT id FROM chats WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE)
         UPDATE chats SET messages_24h = activity.messages_24h
         FROM locked JOIN unnest($1::uuid[], $2::integer[]) AS activity (id, messages_24h) USING (id)
         WHERE chats.id = locked.id`,
        [activities.map(({ chatId }) => chatId), activities.map(({ messages24h }) => messages24h)],
      );
    },
  };
}
