import type { Database } from '../../database/pool';

const SIMILAR_LABELS_PER_TEXT = 10;

interface LabelSearch {
  exactKeys: string[];
  similarTexts: string[];
}

/** The labels of public chats and the tags of public channels, compared by their search keys. */
export interface PublicLabelRepository {
  /** Labels that start with `query`, then labels that contain it; the most used first. */
  listLabelCompletions(query: string, limit: number): Promise<string[]>;
  /** Labels that have one of the keys or resemble one of the texts; the most used first. */
  listCandidateLabels(search: LabelSearch): Promise<string[]>;
}

export function createPublicLabelRepository(database: Database): PublicLabelRepository {
  return {
    async listLabelCompletions(query, limit) {
      // The trigram index finds a key of under three characters only as a prefix.
      const { rows } = await database.query<{ label: string }>(
        `SELECT label FROM public_labels
         WHERE search_key LIKE
           CASE WHEN char_length(to_search_key($1)) < 3 THEN '' ELSE '%' END
           || to_search_key($1) || '%'
           AND (to_search_key($1) <> '' OR starts_with(label, $1))
         ORDER BY starts_with(search_key, to_search_key($1)) DESC, use_count DESC, label
         LIMIT $2`,
        [query, limit],
      );
      return rows.map(row => row.label);
    },

    async listCandidateLabels({ exactKeys, similarTexts }) {
      const { rows } = await database.query<{ label: string }>(
        `SELECT label, use_count FROM public_labels WHERE search_key = ANY($1)
         UNION
         SELECT label, use_count FROM unnest($2::text[]) AS texts (text), LATERAL (
           SELECT label, use_count FROM public_labels
           WHERE search_key % to_search_key(text)
           ORDER BY search_key <-> to_search_key(text), use_count DESC LIMIT $3
         ) AS similar_labels
         ORDER BY use_count DESC, label`,
        [exactKeys, similarTexts, SIMILAR_LABELS_PER_TEXT],
      );
      return rows.map(row => row.label);
    },
  };
}
