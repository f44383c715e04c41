import { orderBy } from 'es-toolkit';
import type { Region } from 'sharp';

import { openRgbImage, type RgbImage } from '../../imaging/decodeImage';
import { detectTextBoxes } from './detectTextBoxes';
import type { OcrNetwork } from './ocrModels';
import { listBoxCorners, type TextBox } from './textBox';

const FINE_INPUT_SIZE = 544;
/** At the fine size, the network breaks very large lettering into fragments. */
const COARSE_INPUT_SIZE = 256;
const ZOOM_INPUT_SIZE = 480;
/** Zooming gains no detail if the text spreads over more of the image's area than this. */
const ZOOM_MAX_AREA_SHARE = 0.55;

/** These lengths are relative to the square root of the image's area. */
const MIN_LINE_HEIGHT = 0.015;
const COARSE_MIN_LINE_HEIGHT = 0.07;
const ZOOM_MIN_LINE_HEIGHT = 0.028;
const ZOOM_MARGIN = 0.08;

function getImageSize({ width, height }: RgbImage): number {
  return Math.sqrt(width * height);
}

function filterByHeight(boxes: TextBox[], image: RgbImage, minRelativeHeight: number): TextBox[] {
  return boxes.filter(box => box.height >= minRelativeHeight * getImageSize(image));
}

function encloseBoxes(boxes: TextBox[], image: RgbImage): Region {
  const corners = boxes.flatMap(listBoxCorners);
  const margin = ZOOM_MARGIN * getImageSize(image);
  const xValues = corners.map(({ x }) => x);
  const yValues = corners.map(({ y }) => y);
  const left = Math.max(Math.floor(Math.min(...xValues) - margin), 0);
  const top = Math.max(Math.floor(Math.min(...yValues) - margin), 0);
  const right = Math.min(Math.ceil(Math.max(...xValues) + margin), image.width);
  const bottom = Math.min(Math.ceil(Math.max(...yValues) + margin), image.height);
  return { left, top, width: right - left, height: bottom - top };
}

/** Detects again in the region around `boxes`, for a poster that fills only part of the photo. */
async function detectZoomedBoxes(
  runDetection: OcrNetwork,
  image: RgbImage,
  boxes: TextBox[],
): Promise<TextBox[]> {
  if (boxes.length === 0) return [];
  const region = encloseBoxes(boxes, image);
  const { left, top, width, height } = region;
  if (width * height > ZOOM_MAX_AREA_SHARE * image.width * image.height) return [];

  const pixels = await openRgbImage(image).extract(region).raw().toBuffer();
  const zoomedImage = { pixels, width, height };
  const doubledSize = (2 * FINE_INPUT_SIZE * getImageSize(zoomedImage)) / getImageSize(image);
  const zoomedBoxes = await detectTextBoxes(
    runDetection,
    zoomedImage,
    Math.min(doubledSize, ZOOM_INPUT_SIZE),
  );
  return zoomedBoxes.map(box => ({
    ...box,
    center: { x: left + box.center.x, y: top + box.center.y },
  }));
}

/** Returns the likeliest title lines first. The same line can appear once for each scale. */
export async function findLargestBoxes(
  runDetection: OcrNetwork,
  image: RgbImage,
): Promise<TextBox[]> {
  const fineBoxes = await detectTextBoxes(runDetection, image, FINE_INPUT_SIZE);
  const coarseBoxes = await detectTextBoxes(runDetection, image, COARSE_INPUT_SIZE);
  const boxes = [...fineBoxes, ...filterByHeight(coarseBoxes, image, COARSE_MIN_LINE_HEIGHT)];
  const zoomedBoxes = await detectZoomedBoxes(
    runDetection,
    image,
    filterByHeight(boxes, image, ZOOM_MIN_LINE_HEIGHT),
  );
  // Among lines of similar height, the long ones are credits and body text.
  return orderBy(
    filterByHeight([...boxes, ...zoomedBoxes], image, MIN_LINE_HEIGHT),
    [({ width, height }) => height / (width / height + 1) ** 0.25],
    ['desc'],
  );
}
