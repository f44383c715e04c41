import { maxBy, sortBy, sumBy } from 'es-toolkit';

import type { TextLine } from './recognizeLine';
import { getOffsetInBox, rotatePoint, type TextBox } from './textBox';

const PARALLEL_MAX_ANGLE = Math.PI / 9;
/** Both are relative to the taller line's height. */
const ROW_MAX_OFFSET = 0.4;
const ROW_MAX_GAP = 0.8;

export function areBoxesParallel(first: TextBox, second: TextBox): boolean {
  return Math.abs(first.angle - second.angle) <= PARALLEL_MAX_ANGLE;
}

function isSameRow(first: TextLine, second: TextLine): boolean {
  const { x, y } = getOffsetInBox(first, second.center);
  const height = Math.max(first.height, second.height);
  const gap = Math.abs(x) - (first.width + second.width) / 2;
  return (
    areBoxesParallel(first, second) &&
    Math.abs(y) <= ROW_MAX_OFFSET * height &&
    gap <= ROW_MAX_GAP * height
  );
}

/** Neighboring boxes overlap, so both can hold the same letter: "ALL ABOUT" and "T EVE". */
function joinTexts(left: string, right: string): string {
  if (right.startsWith(`${left.slice(-1)} `)) return left + right.slice(1);
  if (left.endsWith(` ${right.slice(0, 1)}`)) return left.slice(0, -1) + right;
  return `${left} ${right}`;
}

function mergeLines(row: TextLine, line: TextLine): TextLine {
  const { x } = getOffsetInBox(row, line.center);
  const start = Math.min(-row.width / 2, x - line.width / 2);
  const end = Math.max(row.width / 2, x + line.width / 2);
  const shift = rotatePoint({ x: (start + end) / 2, y: 0 }, row.angle);
  const getWeightedMean = (field: 'height' | 'confidence'): number =>
    sumBy([row, line], part => part[field] * part.width) / (row.width + line.width);
  return {
    center: { x: row.center.x + shift.x, y: row.center.y + shift.y },
    width: end - start,
    height: getWeightedMean('height'),
    angle: row.angle,
    text: x < 0 ? joinTexts(line.text, row.text) : joinTexts(row.text, line.text),
    confidence: getWeightedMean('confidence'),
  };
}

/** Joins lines that continue each other, and sorts the resulting rows into reading order. */
export function arrangeRows(lines: TextLine[]): TextLine[] {
  const largestLine = maxBy(lines, line => line.width * line.height);
  if (!largestLine) return [];

  const rows: TextLine[] = [];
  for (const line of sortBy(lines, [({ center }) => getOffsetInBox(largestLine, center).x])) {
    const row = rows.find(candidate => isSameRow(candidate, line));
    if (row) Object.assign(row, mergeLines(row, line));
    else rows.push({ ...line });
  }
  return sortBy(rows, [({ center }) => getOffsetInBox(largestLine, center).y]);
}
