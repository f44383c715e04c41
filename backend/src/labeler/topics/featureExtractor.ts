import { Tensor } from 'onnxruntime-node';

import { openRgbImage, type RgbImage } from '../../imaging/decodeImage';
import { buildMobileNetGraph } from './mobileNetGraph';
import { createSession } from './onnxGraph';

const INPUT_SIZE = 288;
const NETWORK_STRIDE = 32;

export interface ImageFeatures {
  features: Float32Array;
  /** The probability, from 0 to 1, that the image is sexually explicit. */
  nudityScore: number;
}

export type FeatureExtractor = (image: RgbImage) => Promise<ImageFeatures>;

async function createInputTensor(image: RgbImage, width: number, height: number): Promise<Tensor> {
  const pixels = await openRgbImage(image).resize(width, height, { fit: 'fill' }).raw().toBuffer();
  const planeSize = width * height;
  const planes = new Float32Array(pixels.length);
  pixels.forEach((value, index) => {
    planes[(index % 3) * planeSize + Math.floor(index / 3)] = value / 255;
  });
  return new Tensor(planes, [1, 3, height, width]);
}

export async function loadFeatureExtractor(): Promise<FeatureExtractor> {
  const session = await createSession(await buildMobileNetGraph());
  return async image => {
    const stretch = Math.sqrt(Math.min(Math.max(image.width / image.height, 1 / 3), 3));
    const width = Math.round((INPUT_SIZE * stretch) / NETWORK_STRIDE) * NETWORK_STRIDE;
    const height = Math.round(INPUT_SIZE / stretch / NETWORK_STRIDE) * NETWORK_STRIDE;
    const outputs = await session.run({ input: await createInputTensor(image, width, height) });
    const [, hentai = 0, , porn = 0] = outputs.nsfwProbabilities?.data as Float32Array;
    return {
      features: (outputs.features?.data as Float32Array).map(Math.sqrt),
      nudityScore: hentai + porn,
    };
  };
}
