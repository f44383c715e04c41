import { orderBy } from 'es-toolkit';

import type { RgbImage } from '../../imaging/decodeImage';
import { findLargestBoxes } from './findLargestBoxes';
import { loadOcrModels } from './ocrModels';
import { getInputWidth, recognizeLine, type TextLine } from './recognizeLine';
import { areBoxesOverlapping, type TextBox } from './textBox';

/** Bounds the recognition time for a photo that is full of text. */
const INPUT_WIDTH_BUDGET = 3600;
const LINE_MIN_CONFIDENCE = 0.6;
const FINAL_MIN_CONFIDENCE = 0.98;

/** A vertical line can run downward or upward. */
function listReadingDirections(box: TextBox): TextBox[] {
  return box.angle > Math.PI / 4 ? [box, { ...box, angle: box.angle - Math.PI }] : [box];
}

/** True if reading `box` cannot improve on `line`. */
function isReadingOfBox(line: TextLine, box: TextBox): boolean {
  return (
    line.confidence >= FINAL_MIN_CONFIDENCE &&
    line.width >= box.width - box.height / 2 &&
    areBoxesOverlapping(line, box)
  );
}

/** Grows with every confident character, and shrinks with every doubtful one. */
function scoreReading({ text, confidence }: TextLine): number {
  return text.length * confidence ** 4;
}

function removeOverlappingLines(lines: TextLine[]): TextLine[] {
  const keptLines: TextLine[] = [];
  for (const line of orderBy(lines, [scoreReading], ['desc'])) {
    if (!keptLines.some(keptLine => areBoxesOverlapping(keptLine, line))) keptLines.push(line);
  }
  return keptLines;
}

/** Returns the largest legible lines of the image, in no particular order. */
export type TextReader = (image: RgbImage) => Promise<TextLine[]>;

export async function loadTextReader(): Promise<TextReader> {
  const models = await loadOcrModels();
  return async image => {
    const boxes = await findLargestBoxes(models.runDetection, image);
    const lines: TextLine[] = [];
    let remainingBudget = INPUT_WIDTH_BUDGET;
    for (const box of boxes.flatMap(listReadingDirections)) {
      if (remainingBudget <= 0) break;
      if (lines.some(line => isReadingOfBox(line, box))) continue;
      remainingBudget -= getInputWidth(box);
      lines.push(await recognizeLine(models, image, box));
    }
    return removeOverlappingLines(lines.filter(line => line.confidence >= LINE_MIN_CONFIDENCE));
  };
}
