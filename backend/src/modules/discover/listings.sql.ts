import type { ChatType } from '@samesky/contract';

// Every fragment expects the user's id as `$1`, and the user's location, or nulls, as `$2` and `$3`.

export type ListingKind = 'chat' | 'channel';

/** A public chat or channel as one user sees it. */
export interface ListingRecord {
  id: string;
  kind: ListingKind;
  name: string;
  /** A chat's labels, or a channel's tag. */
  labels: string[];
  /** For a channel, its followers. */
  memberCount: number;
  messages24h: number;
  lat: number | null;
  lng: number | null;
  distanceKm: number | null;
  /** Null for a channel. */
  type: ChatType | null;
  /** Null for a chat. */
  description: string | null;
  imageId: string | null;
  /** Null until the first message or post. */
  lastActivityAt: Date | null;
  isJoined: boolean;
}

export interface Viewer {
  userId: string;
  lat: number | null;
  lng: number | null;
}

export function getViewerValues({ userId, lat, lng }: Viewer): unknown[] {
  return [userId, lat, lng];
}

export const LISTING_TABLES = `
  listings
  LEFT JOIN chats ON chats.id = listings.id
  LEFT JOIN channels ON channels.id = listings.id`;

/** Selects a `ListingRecord` from `LISTING_TABLES`. */
export const LISTING_COLUMNS = `
  listings.id, listings.kind, coalesce(chats.name, channels.name) AS name, listings.labels,
  listings.member_count AS "memberCount", listings.messages_24h AS "messages24h",
  listings.lat, listings.lng, get_distance_km(listings.lat, listings.lng, $2, $3) AS "distanceKm",
  chats.type, channels.description, channels.image_id AS "imageId",
  CASE
    WHEN chats.last_sequence > 0 THEN chats.last_activity_at
    WHEN channels.last_sequence > 0 THEN channels.last_activity_at
  END AS "lastActivityAt",
  EXISTS (
    SELECT FROM memberships WHERE (chat_id, user_id) = (chats.id, $1)
    UNION ALL
    SELECT FROM follows WHERE (channel_id, user_id) = (channels.id, $1)
    UNION ALL
    SELECT WHERE channels.owner_id = $1
  ) AS "isJoined"`;

const IS_NOT_BANNED = `
  id <> ALL (ARRAY(
    SELECT chat_id FROM chat_bans WHERE user_id = $1
    UNION ALL
    SELECT channel_id FROM channel_bans WHERE user_id = $1
  ))`;

/** Rows that an index returns in ranking order. Each field is SQL, never user input. */
export interface Ranking {
  table: 'listings' | 'listing_label_sets';
  /** The condition on the leading column of that index. */
  scope: string;
  /** Ranked in descending order of these, then of `id`. */
  columns: string[];
  limit: string;
}

export function getRankingOrder(columns: string[]): string {
  return [...columns, 'id'].map(column => `${column} DESC`).join(', ');
}

/** Selects `id` and the ranking's columns of the best rows. */
export function selectTopRows({ table, scope, columns, limit }: Ranking): string {
  return `
    SELECT id, ${columns.join(', ')} FROM ${table} WHERE ${scope} AND ${IS_NOT_BANNED}
    ORDER BY ${getRankingOrder(columns)} LIMIT ${limit}`;
}

interface RowFilter {
  condition: string;
  /** A join that lets an index find the matches, if `condition` alone does not. */
  indexJoin?: string;
}

/** At a million rows, either branch of `selectTopMatches` then reads a few thousand. */
export const LEADING_ROW_COUNT = 4000;

/**
 * As `selectTopRows`, for the rows that pass a filter. The leading rows of the ranking hold enough
 * matches of a common filter (a large city, a frequent word). Otherwise the filter is rare, and
 * its own index returns all matches for sorting. Both branches are exact. `OFFSET 0` keeps the
 * planner from scanning the whole ranking in the second.
 */
export function selectTopMatches(
  { table, scope, columns, limit }: Ranking,
  { condition, indexJoin = '' }: RowFilter,
): string {
  const selectList = `id, ${columns.join(', ')}`;
  const order = getRankingOrder(columns);
  return `
    WITH leading_matches AS (
      SELECT ${selectList}
      FROM (
        SELECT * FROM ${table} WHERE ${scope} ORDER BY ${order} LIMIT ${LEADING_ROW_COUNT}
      ) AS leading_rows
      WHERE ${condition} AND ${IS_NOT_BANNED}
      ORDER BY ${order} LIMIT ${limit}
    )
    SELECT * FROM leading_matches
    UNION (
      SELECT *
      FROM (
        SELECT ${selectList} FROM ${table} ${indexJoin}
        WHERE ${scope} AND ${condition} AND ${IS_NOT_BANNED} OFFSET 0
      ) AS all_matches
      WHERE (SELECT count(*) FROM leading_matches) < ${limit}
      ORDER BY ${order} LIMIT ${limit}
    )`;
}

/** Rounded down, so that the latitude test, which saves most distance calls, excludes no match. */
const KM_PER_LATITUDE_DEGREE = 111;

export function createRadiusFilter(radiusKm: number): RowFilter {
  return {
    condition: `
      abs(lat - $2) <= ${radiusKm / KM_PER_LATITUDE_DEGREE}
      AND get_distance_km(lat, lng, $2, $3) <= ${radiusKm}`,
    indexJoin: `
      JOIN list_grid_segments($2, $3, ${radiusKm})
        ON lat = row_lat AND lng BETWEEN min_lng AND max_lng`,
  };
}
