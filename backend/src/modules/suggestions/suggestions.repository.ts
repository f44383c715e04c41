import { SUGGESTION_RADIUS_KM } from '@samesky/contract';

import type { Database } from '../../database/pool';
import {
  createRadiusFilter,
  getViewerValues,
  LISTING_COLUMNS,
  LISTING_TABLES,
  selectTopIds,
  selectTopMatchingIds,
  type ListingRecord,
  type Ranking,
  type Viewer,
} from '../discover/listings.sql';

export interface SuggestionCandidate extends ListingRecord {
  /** In the order of the capture's labels. */
  sharedLabels: string[];
  /** True within `SUGGESTION_RADIUS_KM` of the viewer. */
  isNearby: boolean;
  score: number;
}

export interface SuggestionRepository {
  /**
   * Returns listings that share a label or are nearby, by descending score. They include the best
   * `limit` of each of these groups: label matches, nearby label matches, and nearby listings.
   */
  listCandidates(viewer: Viewer, labels: string[], limit: number): Promise<SuggestionCandidate[]>;
}

const LABEL_SET_RANKING: Ranking = {
  table: 'listing_label_sets',
  scope: 'label_set = shared_set',
  columns: ['member_count'],
  limit: '$5',
};

/**
 * Scores only the largest listings of each subset of the labels, anywhere and nearby. That is
 * exact: any other listing is outscored by `limit` listings that share at least the same labels,
 * have at least as many members, and are nearby if it is.
 */
const CANDIDATE_QUERY = `
  WITH candidates AS MATERIALIZED (
    SELECT id, member_count,
      ARRAY(SELECT label FROM unnest($4::text[]) AS label WHERE label = ANY (labels)) AS shared_labels,
      (get_distance_km(lat, lng, $2, $3) <= ${SUGGESTION_RADIUS_KM}) IS TRUE AS is_nearby
    FROM listings
    WHERE id = ANY (ARRAY(
      SELECT id FROM list_label_sets($4) AS shared_set,
        LATERAL (${selectTopIds(LABEL_SET_RANKING)}) AS largest
      WHERE shared_set <> ''
      UNION ALL
      SELECT id FROM list_label_sets($4) AS shared_set,
        LATERAL (
          ${selectTopMatchingIds(LABEL_SET_RANKING, createRadiusFilter(SUGGESTION_RADIUS_KM))}
        ) AS largest_nearby
      WHERE $2 IS NOT NULL
    ))
  ), ranked AS (
    SELECT id, shared_labels, is_nearby, score,
      row_number() OVER (
        PARTITION BY shared_labels = '{}', is_nearby ORDER BY score DESC, id DESC
      ) AS group_rank
    FROM candidates,
      LATERAL (
        SELECT cardinality(shared_labels) * 2 + is_nearby::integer + log(member_count + 1) AS score
      ) AS scored
  )
  SELECT listing.*, shared_labels AS "sharedLabels", is_nearby AS "isNearby", score
  FROM ranked,
    LATERAL (SELECT ${LISTING_COLUMNS} FROM ${LISTING_TABLES} WHERE listings.id = ranked.id) AS listing
  WHERE group_rank <= $5
  ORDER BY score DESC, "distanceKm", listing.id DESC`;

export function createSuggestionRepository(database: Database): SuggestionRepository {
  return {
    async listCandidates(viewer, labels, limit) {
      const values = [...getViewerValues(viewer), labels, limit];
      const { rows } = await database.query<SuggestionCandidate>(CANDIDATE_QUERY, values);
      return rows;
    },
  };
}
