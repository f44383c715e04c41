import { findTopic, LABEL_MAX_LENGTH, labelSchema } from '@samesky/contract';
import { compact, difference, orderBy, uniq } from 'es-toolkit';

import type { AppContext } from '../../context';
import type { TextRow } from '../../labeler/photoReading';
import { isFunctionWord } from '../../labeler/text/functionWords';
import { completeFragment, matchLabels } from './matchLabels';
import { isLargeRow, listPhrases, listWords } from './phrases';

const TEXT_LABEL_MAX_COUNT = 3;
const SEARCHED_ROW_COUNT = 4;
/** The cost of a trigram search grows steeply with the text's length. */
const SEARCH_TEXT_MAX_LENGTH = 40;
/** The longest run of whole words that fits into a label. */
const LABEL_PREFIX_PATTERN = new RegExp(`^.{1,${LABEL_MAX_LENGTH}}(?= |$)`, 'u');
/** Recognized punctuation is unreliable, except inside a word or number: "cuckoo's", "2.5". */
const STRAY_MARK_PATTERN =
  /[^\p{L}\p{N}'’.,&%$£€-]|(?<![\p{L}\p{N}])['’.,-]|['’.,-](?![\p{L}\p{N}])/gu;

function joinRows(rows: TextRow[]): string {
  return rows.map(row => row.text).join(' ');
}

function convertToLabel(title: string): string | undefined {
  const text = title.replace(STRAY_MARK_PATTERN, ' ').replace(/ +/g, ' ').trim();
  return labelSchema.safeParse(LABEL_PREFIX_PATTERN.exec(text)?.[0]).data;
}

/** The few texts that a label is likely to resemble as a whole. Each costs one index scan. */
function listSearchTexts(rows: TextRow[]): string[] {
  const largestRows = orderBy(rows, ['relativeSize'], ['desc']).slice(0, SEARCHED_ROW_COUNT);
  const texts = [
    joinRows(rows.filter(row => row.isTitle)).slice(0, SEARCH_TEXT_MAX_LENGTH),
    joinRows(rows.filter(isLargeRow)),
    ...largestRows.map(row => row.text),
  ];
  return uniq(texts.filter(text => text !== '' && text.length <= SEARCH_TEXT_MAX_LENGTH));
}

/**
 * Returns the photo's title, then other public labels that its text names. If a public label
 * matches the whole title, the title takes that label's spelling.
 */
export async function resolveTextLabels(
  { repositories }: Pick<AppContext, 'repositories'>,
  rows: TextRow[],
): Promise<string[]> {
  if (rows.length === 0) return [];
  const words = listWords(rows);
  const phrases = listPhrases(words);
  const publicLabels = await repositories.publicLabels.listCandidateLabels({
    // Without its article, a short title shares too few trigrams with its label.
    exactKeys: uniq(phrases.flatMap(({ key }) => [key, `the${key}`])),
    similarTexts: listSearchTexts(rows),
  });
  // Catalog topics describe what a photo shows: "The Magic Mountain" is not about mountains.
  const candidates = publicLabels.filter(label => !findTopic(label));
  const matches = matchLabels(candidates, phrases);

  const titleWords = words.filter(word => word.row.isTitle && !isFunctionWord(word.key));
  const titleMatch = matches.find(match => difference(titleWords, match.words).length === 0);
  const title = titleMatch?.label ?? convertToLabel(joinRows(rows.filter(row => row.isTitle)));
  const completion = titleMatch ? undefined : completeFragment(candidates, titleWords);
  const labels = compact([title, completion, ...matches.map(match => match.label)]);
  return uniq(labels).slice(0, TEXT_LABEL_MAX_COUNT);
}
