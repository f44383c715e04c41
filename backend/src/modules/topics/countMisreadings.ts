import { isEqual, range } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import { isFunctionWord } from '../../labeler/text/functionWords';
import type { Phrase, Spelling } from './phrases';

/** A shorter key must be read exactly: "alien" is not "aliens". */
const TOLERANT_KEY_MIN_LENGTH = 7;
const CLEAR_ROW_MIN_CONFIDENCE = 0.985;
/** The share of characters that may be misread in a whole key, and in any one word. */
const CLEAR_TEXT_ERROR_RATES = { key: 0.15, word: 0.34 };
const UNCLEAR_TEXT_ERROR_RATES = { key: 0.25, word: 0.4 };
/** How far, in characters, a word may lie from where the label has it. */
const WORD_MAX_SHIFT = 5;
const NUMBER_PATTERN = /^(\d+|ii|iii|iv|vi|vii|viii|ix)$/;

function countKeyErrors(labelKey: string, phraseKey: string, errorRate: number): number {
  const { length } = labelKey;
  const maxErrorCount = length < TOLERANT_KEY_MIN_LENGTH ? 0 : Math.floor(length * errorRate);
  if (length === 0 || Math.abs(length - phraseKey.length) > maxErrorCount) return Infinity;
  const errorCount = distance(labelKey, phraseKey);
  return errorCount <= maxErrorCount ? errorCount : Infinity;
}

function containsWord(region: string, wordKey: string, errorRate: number): boolean {
  const maxErrorCount = Math.max(Math.floor(wordKey.length * errorRate), 1);
  return range(region.length).some(start =>
    [-1, 0, 1].some(lengthDifference => {
      const part = region.slice(start, start + wordKey.length + lengthDifference);
      return distance(wordKey, part) <= maxErrorCount;
    }),
  );
}

function containsEveryWord(label: Spelling, phrase: Spelling, errorRate: number): boolean {
  const scale = phrase.key.length / label.key.length;
  return label.wordKeys.every((wordKey, index) => {
    const offset = Math.round(scale * label.wordKeys.slice(0, index).join('').length);
    const start = Math.max(offset - WORD_MAX_SHIFT, 0);
    const region = phrase.key.slice(start, offset + wordKey.length + WORD_MAX_SHIFT);
    return isFunctionWord(wordKey) || containsWord(region, wordKey, errorRate);
  });
}

function listNumbers({ wordKeys }: Spelling): string[] {
  return wordKeys.filter(key => NUMBER_PATTERN.test(key));
}

/**
 * Returns the number of errors if `phrase` is a reading of `label`, and Infinity if it is other
 * text. Misreadings are scattered, whereas another title differs in a whole word or a number.
 */
export function countMisreadings(label: Spelling, phrase: Phrase): number {
  if (label.key === phrase.key) return 0;
  const isClear = phrase.words.every(({ row }) => row.confidence >= CLEAR_ROW_MIN_CONFIDENCE);
  const errorRates = isClear ? CLEAR_TEXT_ERROR_RATES : UNCLEAR_TEXT_ERROR_RATES;
  const errorCount = Math.min(
    countKeyErrors(label.key, phrase.key, errorRates.key),
    countKeyErrors(label.contentKey, phrase.contentKey, errorRates.key) + 1,
  );
  const isSameText =
    errorCount < Infinity &&
    isEqual(listNumbers(label), listNumbers(phrase)) &&
    containsEveryWord(label, phrase, errorRates.word);
  return isSameText ? errorCount : Infinity;
}
