import { listQueryTerms } from '@takeout/domain/nearby/search-terms';
import { normalizeSearchText } from '@takeout/domain/text/search-text';
import type { Database } from '../../database/database';

/** Up to this many matches, sorting them all is faster than testing the nearest listings in turn. */
export const MAX_SORTED_MATCH_COUNT = 2000;

export type TextFilter =
  | { kind: 'none' }
  | { kind: 'rare'; listingIds: string[] }
  | { kind: 'common'; searchText: string };

/** Counts the matches of `q`, because the planner misjudges how often its bigrams occur together. */
export async function resolveTextFilter({ pool }: Database, q: string): Promise<TextFilter> {
  const searchText = normalizeSearchText(q);
  if (searchText === '') return { kind: 'none' };
  const { rows } = await pool.query<{ id: string }>(
    `SELECT listing_id AS id FROM search_texts
     WHERE terms @> $1 AND strpos(searchable_text, $2) > 0
     LIMIT $3`,
    [listQueryTerms(searchText), searchText, MAX_SORTED_MATCH_COUNT + 1],
  );
  return rows.length > MAX_SORTED_MATCH_COUNT
    ? { kind: 'common', searchText }
    : { kind: 'rare', listingIds: rows.map(({ id }) => id) };
}
