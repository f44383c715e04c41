import { mean, meanBy } from 'es-toolkit';

import type { RgbImage } from '../../imaging/decodeImage';
import { cropTextBox } from './cropTextBox';
import type { OcrModels } from './ocrModels';
import type { TextBox } from './textBox';

const INPUT_HEIGHT = 48;
const INPUT_MAX_WIDTH = 960;
/** Stretches short lines, whose condensed letters would otherwise share a step. */
const INPUT_EXTRA_WIDTH = 48;
/** Far below one half, because the network, trained mostly on Chinese, underrates spaces. */
const SPACE_MIN_PROBABILITY = 0.04;

export interface TextLine extends TextBox {
  text: string;
  /** The mean probability of the characters, from 0 to 1. */
  confidence: number;
}

function findMaximumIndex(values: Float32Array): number {
  let maximumIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if ((values[index] ?? 0) > (values[maximumIndex] ?? 0)) maximumIndex = index;
  }
  return maximumIndex;
}

/** Widely spaced lettering is read as many short words: "H I ST O RY". */
function normalizeSpaces(text: string): string {
  const words = text.trim().split(/\s+/);
  const isOneWord = words.length >= 3 && meanBy(words, word => word.length) < 2;
  return words.join(isOneWord ? '' : ' ');
}

/** Greedy CTC decoding: the best character of each step, without blanks and repetitions. */
function decodeText(
  probabilities: Float32Array,
  alphabet: string[],
): Pick<TextLine, 'text' | 'confidence'> {
  const confidences: number[] = [];
  let text = '';
  let previousCharacter = '';
  for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
    const step = probabilities.subarray(offset, offset + alphabet.length);
    const index = findMaximumIndex(step.subarray(0, -1));
    const character = alphabet[index] ?? '';
    const spaceProbability = step.at(-1) ?? 0;
    const characterProbability = step[index] ?? 0;
    if (spaceProbability >= SPACE_MIN_PROBABILITY) text += ' ';
    if (character && character !== previousCharacter && characterProbability > spaceProbability) {
      text += character;
      confidences.push(characterProbability);
    }
    previousCharacter = character;
  }
  return {
    text: normalizeSpaces(text),
    confidence: confidences.length > 0 ? mean(confidences) : 0,
  };
}

/** The width in pixels at which `box` is read. Recognition time is proportional to it. */
export function getInputWidth(box: TextBox): number {
  const scaledWidth = Math.round((INPUT_HEIGHT * box.width) / box.height);
  return Math.min(scaledWidth + INPUT_EXTRA_WIDTH, INPUT_MAX_WIDTH);
}

export async function recognizeLine(
  { runRecognition, alphabet }: OcrModels,
  image: RgbImage,
  box: TextBox,
): Promise<TextLine> {
  const lineImage = cropTextBox(image, box, getInputWidth(box), INPUT_HEIGHT);
  const probabilities = await runRecognition(lineImage);
  return { ...box, ...decodeText(probabilities, alphabet) };
}
