import { openRgbImage, type RgbImage } from '../../imaging/decodeImage';
import { computePercentile } from './percentile';

/** At this size sensor noise averages out, and a mildly blurred edge is sharp again. */
const THUMBNAIL_EDGE = 160;
/** High, so that a small subject counts: the moon at night, or one tree in fog. */
const PEAK_PERCENTILE = 99.9;
/** In grey levels, from 0 to 255. */
const MIN_CONTRAST = 12;
const MIN_EDGE_STRENGTH = 12;
const MIN_SKY_BLUE_EXCESS = 20;

/** Returns the absolute Laplacian of each interior pixel. */
function computeEdgeStrengths(greyLevels: Uint8Array, width: number): Uint8ClampedArray {
  const strengths = new Uint8ClampedArray(greyLevels.length);
  const neighbourOffsets = [-width, -1, 1, width];
  for (let index = width; index < greyLevels.length - width; index++) {
    const column = index % width;
    if (column === 0 || column === width - 1) continue;
    let laplacian = -4 * (greyLevels[index] ?? 0);
    for (const offset of neighbourOffsets) laplacian += greyLevels[index + offset] ?? 0;
    strengths[index] = Math.abs(laplacian);
  }
  return strengths;
}

function isEntirelySkyBlue(pixels: Uint8Array): boolean {
  for (let index = 0; index < pixels.length; index += 3) {
    const [red = 0, green = 0, blue = 0] = pixels.subarray(index, index + 3);
    if (blue - red < MIN_SKY_BLUE_EXCESS || green < red || green > blue) return false;
  }
  return true;
}

/** Returns false for a black, blank or heavily blurred image. */
export async function isFrameUsable(image: RgbImage): Promise<boolean> {
  const thumbnail = openRgbImage(image)
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'inside', withoutEnlargement: true })
    .raw();
  const { data: greyLevels, info } = await thumbnail
    .clone()
    .greyscale()
    .toBuffer({ resolveWithObject: true });

  const contrast =
    computePercentile(greyLevels, PEAK_PERCENTILE) -
    computePercentile(greyLevels, 100 - PEAK_PERCENTILE);
  if (contrast < MIN_CONTRAST) return false;

  const edgeStrengths = computeEdgeStrengths(greyLevels, info.width);
  if (computePercentile(edgeStrengths, PEAK_PERCENTILE) >= MIN_EDGE_STRENGTH) return true;

  // A cloudless sky has a gradient but no edges.
  return isEntirelySkyBlue(await thumbnail.toBuffer());
}
