import type { Database } from '../../database/pool';

/** The labels of public chats and the tags of public channels, compared by their search keys. */
export interface PublicLabelRepository {
  /** Labels that start with `query`, then labels that contain it; the most used first. */
  listLabelCompletions(query: string, limit: number): Promise<string[]>;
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
  };
}
