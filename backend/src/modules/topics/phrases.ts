import { range } from 'es-toolkit';

import type { TextRow } from '../../labeler/photoReading';
import { isFunctionWord } from '../../labeler/text/functionWords';
import { toSearchKey } from './searchKey';

const PHRASE_MAX_WORD_COUNT = 16;
const LARGE_ROW_MIN_RELATIVE_SIZE = 0.6;

/** The forms in which a label and a run of recognized words are compared. */
export interface Spelling {
  wordKeys: string[];
  key: string;
  /** `key` without function words. */
  contentKey: string;
}

/** One occurrence of a word in the photo. Phrases share these objects. */
export interface Word {
  key: string;
  row: TextRow;
}

export interface Phrase extends Spelling {
  words: Word[];
  /** False if the phrase starts or ends inside a row. */
  isWholeRows: boolean;
}

export function listWordKeys(text: string): string[] {
  return text
    .split(/[\s\p{Pd}]/u)
    .map(toSearchKey)
    .filter(Boolean);
}

export function createSpelling(wordKeys: string[]): Spelling {
  const contentKey = wordKeys.filter(key => !isFunctionWord(key)).join('');
  return { wordKeys, key: wordKeys.join(''), contentKey };
}

export function isLargeRow(row: TextRow): boolean {
  return row.isTitle || row.relativeSize >= LARGE_ROW_MIN_RELATIVE_SIZE;
}

export function listWords(rows: TextRow[]): Word[] {
  return rows.flatMap(row => listWordKeys(row.text).map(key => ({ key, row })));
}

function listWordRuns(words: Word[]): Phrase[] {
  return words.flatMap((firstWord, start) => {
    const maxEnd = Math.min(start + PHRASE_MAX_WORD_COUNT, words.length);
    return range(start + 1, maxEnd + 1).map(end => {
      const run = words.slice(start, end);
      return {
        ...createSpelling(run.map(word => word.key)),
        words: run,
        isWholeRows: words[start - 1]?.row !== firstWord.row && words[end]?.row !== run.at(-1)?.row,
      };
    });
  });
}

/** Every run of consecutive words, also across smaller rows that interrupt a title. */
export function listPhrases(words: Word[]): Phrase[] {
  return [...listWordRuns(words.filter(word => isLargeRow(word.row))), ...listWordRuns(words)];
}
