import { intersection, maxBy, orderBy } from 'es-toolkit';

import { countMisreadings } from './countMisreadings';
import {
  createSpelling,
  isLargeRow,
  listWordKeys,
  type Phrase,
  type Spelling,
  type Word,
} from './phrases';

/** A key of this length is unlikely to occur by chance. */
const DISTINCTIVE_KEY_MIN_LENGTH = 10;
const KEYWORD_MIN_LENGTH = 5;
const FRAGMENT_MIN_LENGTH = 8;
const FRAGMENT_MIN_SHARE = 0.4;
const MISREADING_PENALTY = 2;
const SUBTITLE_SEPARATOR_PATTERN = /: | \p{Pd} /u;

export interface LabelMatch {
  label: string;
  words: Word[];
  score: number;
}

/** The label, and its subtitle, which is all that the poster of a sequel may show legibly. */
function listSpellings(label: string): Spelling[] {
  const spelling = createSpelling(listWordKeys(label));
  const subtitleText = label.split(SUBTITLE_SEPARATOR_PATTERN).slice(1).at(-1) ?? '';
  const subtitle = createSpelling(listWordKeys(subtitleText));
  return subtitle.key.length >= DISTINCTIVE_KEY_MIN_LENGTH ? [spelling, subtitle] : [spelling];
}

/** The shorter a label, the more it must stand out: "up" occurs in many taglines. */
function isProminentEnough(spelling: Spelling, phrase: Phrase): boolean {
  if (spelling.contentKey.length >= DISTINCTIVE_KEY_MIN_LENGTH) return true;
  const isLarge = phrase.words.some(word => isLargeRow(word.row));
  const isKeyword =
    spelling.contentKey.length >= KEYWORD_MIN_LENGTH && spelling.contentKey === phrase.contentKey;
  return phrase.isWholeRows ? isLarge || isKeyword : isLarge && isKeyword;
}

function findBestMatch(label: string, phrases: Phrase[]): LabelMatch | undefined {
  const matches: LabelMatch[] = [];
  for (const spelling of listSpellings(label)) {
    for (const phrase of phrases) {
      const errorCount = countMisreadings(spelling, phrase);
      if (errorCount === Infinity || !isProminentEnough(spelling, phrase)) continue;
      const matchedLength = Math.min(spelling.key.length, phrase.key.length);
      const relativeSize = Math.max(...phrase.words.map(word => word.row.relativeSize));
      const score = (matchedLength - MISREADING_PENALTY * errorCount) * relativeSize;
      matches.push({ label, words: phrase.words, score });
    }
  }
  return maxBy(matches, match => match.score);
}

/** Returns the labels that occur in the photo, best first. Each word counts for one label only. */
export function matchLabels(labels: string[], phrases: Phrase[]): LabelMatch[] {
  const candidates = labels.flatMap(label => findBestMatch(label, phrases) ?? []);
  const matches: LabelMatch[] = [];
  for (const candidate of orderBy(candidates, ['score'], ['desc'])) {
    const usedWords = matches.flatMap(match => match.words);
    if (intersection(usedWords, candidate.words).length === 0) matches.push(candidate);
  }
  return matches;
}

/** Returns the label that `fragment` is a large part of, unless that is true of several labels. */
export function completeFragment(labels: string[], fragment: Word[]): string | undefined {
  const fragmentKey = createSpelling(fragment.map(word => word.key)).contentKey;
  if (fragmentKey.length < FRAGMENT_MIN_LENGTH) return undefined;
  const completions = labels.filter(label => {
    const { contentKey } = createSpelling(listWordKeys(label));
    return (
      contentKey.includes(fragmentKey) &&
      fragmentKey.length >= FRAGMENT_MIN_SHARE * contentKey.length
    );
  });
  return completions.length === 1 ? completions[0] : undefined;
}
