import { deburr } from 'es-toolkit';

/** Lowercase text without accents, spaces or punctuation, like `to_search_key` in SQL. */
export function toSearchKey(text: string): string {
  return deburr(text.toLowerCase()).replace(/[\p{P}\p{Sm}\p{Sc}\p{Sk}\s]/gu, '');
}
