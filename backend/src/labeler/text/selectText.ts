import { maxBy } from 'es-toolkit';

import type { TextRow } from '../photoReading';
import { areBoxesParallel, arrangeRows } from './arrangeRows';
import { isFunctionWord } from './functionWords';
import { isIncidentalText, type ClassifiedPhoto } from './incidentalText';
import type { TextLine } from './recognizeLine';
import { getOffsetInBox } from './textBox';

const TITLE_MIN_CONFIDENCE = 0.85;
/** A row of up to three characters is more often a fragment of artwork than a title. */
const SHORT_ROW_MIN_CONFIDENCE = 0.97;
/** Letter sizes, relative to the dominant row's. */
const TITLE_MIN_RELATIVE_SIZE = 0.68;
const ROW_MIN_RELATIVE_SIZE = 0.22;
/** Relative to the taller row's height. */
const TITLE_MAX_ROW_GAP = 0.7;
/** A longer block of evenly sized rows is body text. */
const TITLE_MAX_LENGTH = 140;
const HEADLINE_MIN_WORD_COUNT = 4;
const HEADLINE_MIN_RELATIVE_SIZE = 0.45;

/** A lone letter or mark is usually a misread ornament. */
const MEANINGFUL_ROW_PATTERN = /[\d&]|\p{L}.*\p{L}/u;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
/** Digits without a word, other than a year: a number plate, a price or a phone number. */
const CODE_PATTERN = /^(?=.*\d)(?!.*\p{L}{4})(?!(19|20)\d\d$)/u;
const MASTHEAD_PATTERN =
  /^(\S+ ){0,3}(chronicle|courier|gazette|guardian|herald|journal|news|observer|post|telegraph|times|tribune)$/i;

function listWords({ text }: TextLine): string[] {
  return text.toLowerCase().match(WORD_PATTERN) ?? [];
}

/** The side of the square that one character occupies. It varies less than the box's height. */
function getLetterSize({ width, height, text }: TextLine): number {
  return Math.sqrt(height * Math.min(width / (text.length + 1), height));
}

/** Size decides; length breaks ties, and keeps a large logo or initial from winning. */
function scoreDominance(row: TextLine): number {
  return getLetterSize(row) * Math.min(row.text.length, 12) ** 0.25;
}

function hasOnlyFunctionWords(row: TextLine): boolean {
  return listWords(row).every(isFunctionWord);
}

/** Readers of one article share its headline, so that outranks the newspaper's larger name. */
function findDominantRow(rows: TextLine[]): TextLine | undefined {
  const candidates = rows
    .filter(row => row.text.length > 3 || row.confidence >= SHORT_ROW_MIN_CONFIDENCE)
    .filter(row => row.text.length > 1 && !hasOnlyFunctionWords(row));
  const largestRow = maxBy(candidates, scoreDominance);
  if (!largestRow || !MASTHEAD_PATTERN.test(largestRow.text)) return largestRow;

  const headlines = candidates
    .filter(row => row !== largestRow && listWords(row).length >= HEADLINE_MIN_WORD_COUNT)
    .filter(row => getLetterSize(row) >= HEADLINE_MIN_RELATIVE_SIZE * getLetterSize(largestRow));
  return maxBy(headlines, scoreDominance) ?? largestRow;
}

function areRowsStacked(first: TextLine, second: TextLine): boolean {
  const { x, y } = getOffsetInBox(first, second.center);
  const gap = Math.abs(y) - (first.height + second.height) / 2;
  return (
    areBoxesParallel(first, second) &&
    Math.abs(x) < (first.width + second.width) / 2 &&
    gap <= TITLE_MAX_ROW_GAP * Math.max(first.height, second.height)
  );
}

/** `neighbors` are the rows on one side of `dominantRow`, nearest first. */
function listContinuingRows(dominantRow: TextLine, neighbors: TextLine[]): TextLine[] {
  const minLetterSize = TITLE_MIN_RELATIVE_SIZE * getLetterSize(dominantRow);
  const rows: TextLine[] = [];
  for (const row of neighbors) {
    const isTitleType = getLetterSize(row) >= minLetterSize || hasOnlyFunctionWords(row);
    if (isTitleType && areRowsStacked(rows.at(-1) ?? dominantRow, row)) rows.push(row);
  }
  return rows;
}

function listTitleRows(rows: TextLine[], dominantRow: TextLine): TextLine[] {
  const legibleRows = rows.filter(row => row.confidence >= TITLE_MIN_CONFIDENCE);
  const index = legibleRows.indexOf(dominantRow);
  if (index === -1) return [];
  const titleRows = [
    ...listContinuingRows(dominantRow, legibleRows.slice(0, index).reverse()),
    dominantRow,
    ...listContinuingRows(dominantRow, legibleRows.slice(index + 1)),
  ];
  const title = titleRows.map(row => row.text).join(' ');
  return title.length > TITLE_MAX_LENGTH || CODE_PATTERN.test(title) ? [] : titleRows;
}

/**
 * Returns the rows of a photo whose subject is text, in reading order and without small print.
 * Returns none if the text is incidental.
 */
export function selectText(lines: TextLine[], photo: ClassifiedPhoto): TextRow[] {
  const rows = arrangeRows(lines).filter(row => MEANINGFUL_ROW_PATTERN.test(row.text));
  const dominantRow = findDominantRow(rows);
  if (!dominantRow) return [];

  const dominantSize = getLetterSize(dominantRow);
  if (isIncidentalText(rows, dominantSize, photo)) return [];

  const titleRows = listTitleRows(rows, dominantRow);
  return rows
    .map(row => ({
      text: row.text,
      relativeSize: getLetterSize(row) / dominantSize,
      confidence: row.confidence,
      isTitle: titleRows.includes(row),
    }))
    .filter(row => row.isTitle || row.relativeSize >= ROW_MIN_RELATIVE_SIZE);
}
