const FUNCTION_WORDS = new Set(
  'a an and at by for in is of on or the to de del der des die el et la le les und'.split(' '),
);

/** Titles often set these words in small or ornate type. `word` is in lowercase. */
export function isFunctionWord(word: string): boolean {
  return FUNCTION_WORDS.has(word);
}
