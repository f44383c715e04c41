import { SUGGESTION_RADIUS_KM } from '@samesky/contract';

import type { Database } from '../../database/pool';
import {
  createRadiusFilter,
  getViewerValues,
  LISTING_COLUMNS,
  LISTING_TABLES,
  selectTopRows,
  selectTopMatches,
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
   * Returns listings that share a label or are nearby, by descending score. They include the first
   * `totalCount` when label matches rank before others, and the best `nearbyMatchCount` nearby
   * label matches.
   */
  listCandidates(
    viewer: Viewer,
    labels: string[],
    counts: { totalCount: number; nearbyMatchCount: number },
  ): Promise<SuggestionCandidate[]>;
}

const LABEL_SET_RANKING: Ranking = {
  table: 'listing_label_sets',
  scope: 'label_set = shared_set',
  columns: ['member_count'],
  limit: '$5',
};

/**
 * Scores only the largest listings of each subset of the labels, anywhere and nearby. That is
 * exact: a listing that is missing from the list for its true subset and distance is outscored by
 * the whole of that list, so neither it nor a lower score that it has from another list is selected.
 */
const CANDIDATE_QUERY = `
  WITH candidates AS (
    SELECT *, false AS is_nearby
    FROM list_label_sets($4) AS shared_set, LATERAL (${selectTopRows(LABEL_SET_RANKING)}) AS largest
    WHERE shared_set <> ''
    UNION ALL
    SELECT *, true
    FROM list_label_sets($4) AS shared_set,
      LATERAL (
        ${selectTopMatches(LABEL_SET_RANKING, createRadiusFilter(SUGGESTION_RADIUS_KM))}
      ) AS largest_nearby
    WHERE $2 IS NOT NULL
  ), scored AS (
    SELECT DISTINCT ON (id) id, shared_labels, is_nearby, shared_set <> '' AS is_match,
      cardinality(shared_labels) * 2 + is_nearby::integer + log(member_count + 1) AS score
    FROM candidates, array_remove(string_to_array(shared_set, E'\\n'), '') AS shared_labels
    ORDER BY id, score DESC
  ), selected AS (
    (SELECT * FROM scored ORDER BY is_match DESC, score DESC, id DESC LIMIT $5)
    UNION
    (SELECT * FROM scored WHERE is_match AND is_nearby ORDER BY score DESC, id DESC LIMIT $6)
  )
  SELECT ${LISTING_COLUMNS}, is_nearby AS "isNearby", score,
    ARRAY(SELECT label FROM unnest($4) AS label WHERE label = ANY (shared_labels)) AS "sharedLabels"
  FROM ${LISTING_TABLES} JOIN selected ON selected.id = listings.id
  ORDER BY score DESC, "distanceKm", listings.id DESC`;

export function createSuggestionRepository(database: Database): SuggestionRepository {
  return {
    async listCandidates(viewer, labels, { totalCount, nearbyMatchCount }) {
      const values = [...getViewerValues(viewer), labels, totalCount, nearbyMatchCount];
      const { rows } = await database.query<SuggestionCandidate>(CANDIDATE_QUERY, values);
      return rows;
    },
  };
}
