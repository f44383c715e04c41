import { Tensor } from 'onnxruntime-node';

import { openRgbImage, type RgbImage } from '../../imaging/decodeImage';
import { computePercentile } from './percentile';

const NETWORK_STRIDE = 32;
const POOLING_STRIDE = 16;
const MAX_ASPECT_RATIO = 3;
const WHITE_POINT_PERCENTILE = 99.5;
const MAX_EXPOSURE_GAIN = 5;

export interface InputSize {
  width: number;
  height: number;
}

export type NetworkInput = Record<'input' | 'poolingWeights', Tensor>;

/** Returns a size with about the aspect ratio of `image` and the area of a square of `edge`. */
export function computeInputSize(image: InputSize, edge: number): InputSize {
  const aspectRatio = image.width / image.height;
  const stretch = Math.sqrt(
    Math.min(Math.max(aspectRatio, 1 / MAX_ASPECT_RATIO), MAX_ASPECT_RATIO),
  );
  return {
    width: Math.round((edge * stretch) / NETWORK_STRIDE) * NETWORK_STRIDE,
    height: Math.round(edge / stretch / NETWORK_STRIDE) * NETWORK_STRIDE,
  };
}

/** Converts interleaved RGB bytes to planes of values from 0 to 1, brightening a dim image. */
function createPixelTensor(pixels: Uint8Array, { width, height }: InputSize): Tensor {
  const whitePoint = Math.max(
    computePercentile(pixels, WHITE_POINT_PERCENTILE),
    255 / MAX_EXPOSURE_GAIN,
  );
  const planeSize = width * height;
  const planes = new Float32Array(pixels.length);
  for (let channel = 0; channel < 3; channel++) {
    for (let index = 0; index < planeSize; index++) {
      const value = pixels[index * 3 + channel] ?? 0;
      planes[channel * planeSize + index] = Math.min(value / whitePoint, 1);
    }
  }
  return new Tensor(planes, [1, 3, height, width]);
}

/** A Gaussian window that favours the centre of the frame, where the subject usually is. */
function createPoolingWeights({ width, height }: InputSize): Tensor {
  const rowCount = height / POOLING_STRIDE;
  const columnCount = width / POOLING_STRIDE;
  const weights = Float32Array.from({ length: rowCount * columnCount }, (_, index) => {
    const x = (2 * (index % columnCount)) / (columnCount - 1) - 1;
    const y = (2 * Math.floor(index / columnCount)) / (rowCount - 1) - 1;
    return Math.exp(-(x * x + y * y));
  });
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return new Tensor(
    weights.map(weight => weight / total),
    [1, 1, rowCount, columnCount],
  );
}

export async function createNetworkInput(
  image: RgbImage,
  size: InputSize,
  isMirrored = false,
): Promise<NetworkInput> {
  const pixels = await openRgbImage(image)
    .resize({ ...size, fit: 'fill' })
    .flop(isMirrored)
    .raw()
    .toBuffer();
  return { input: createPixelTensor(pixels, size), poolingWeights: createPoolingWeights(size) };
}
