import { openRgbImage, type RgbImage } from '../../imaging/decodeImage';
import type { OcrNetwork } from './ocrModels';
import { fitTextBox, type Point, type TextBox } from './textBox';

const NETWORK_STRIDE = 32;
const TEXT_MIN_PROBABILITY = 0.3;
const OUTLINE_MIN_POINT_COUNT = 16;
/** The network is trained to mark a shrunken line; this restores the margin that it leaves out. */
const EXPANSION_RATIO = 1.6;
/** The first and last letters are the ones most often cut. */
const LINE_END_MARGIN_RATIO = 1.4;

/** Clears the connected region at `startIndex` in `unvisited`, and returns its edge pixels. */
function traceRegion(
  mask: Uint8Array,
  unvisited: Uint8Array,
  width: number,
  startIndex: number,
): Point[] {
  const outline: Point[] = [];
  const indexes = [startIndex];
  unvisited[startIndex] = 0;
  for (const index of indexes) {
    const x = index % width;
    const neighbors = [
      index - width,
      index + width,
      x > 0 ? index - 1 : -1,
      x < width - 1 ? index + 1 : -1,
    ];
    if (neighbors.some(neighbor => !mask[neighbor])) outline.push({ x, y: (index - x) / width });
    for (const neighbor of neighbors) {
      if (!unvisited[neighbor]) continue;
      unvisited[neighbor] = 0;
      indexes.push(neighbor);
    }
  }
  return outline;
}

function listRegionOutlines(probabilities: Float32Array, width: number): Point[][] {
  const mask = new Uint8Array(probabilities.map(value => Number(value > TEXT_MIN_PROBABILITY)));
  const unvisited = mask.slice();
  const outlines: Point[][] = [];
  for (let index = unvisited.indexOf(1); index !== -1; index = unvisited.indexOf(1, index)) {
    outlines.push(traceRegion(mask, unvisited, width, index));
  }
  return outlines.filter(outline => outline.length >= OUTLINE_MIN_POINT_COUNT);
}

function expandBox(box: TextBox, pixelSize: number): TextBox {
  const width = box.width + pixelSize;
  const height = box.height + pixelSize;
  const margin = (EXPANSION_RATIO * width * height) / (width + height);
  return { ...box, width: width + LINE_END_MARGIN_RATIO * margin, height: height + margin };
}

function roundToStride(length: number): number {
  return Math.max(Math.round(length / NETWORK_STRIDE), 1) * NETWORK_STRIDE;
}

/** Finds the lines of text in a copy of `image` that is scaled to about `inputSize`² pixels. */
export async function detectTextBoxes(
  runDetection: OcrNetwork,
  image: RgbImage,
  inputSize: number,
): Promise<TextBox[]> {
  const pixelSize = Math.sqrt(image.width * image.height) / inputSize;
  const width = roundToStride(Math.min(image.width / pixelSize, 2 * inputSize));
  const height = roundToStride(Math.min(image.height / pixelSize, 2 * inputSize));
  const pixels = await openRgbImage(image).resize(width, height, { fit: 'fill' }).raw().toBuffer();
  const probabilities = await runDetection({ pixels, width, height });

  const toImagePoint = ({ x, y }: Point): Point => ({
    x: ((x + 0.5) * image.width) / width,
    y: ((y + 0.5) * image.height) / height,
  });
  return listRegionOutlines(probabilities, width).map(outline =>
    expandBox(fitTextBox(outline.map(toImagePoint)), pixelSize),
  );
}
