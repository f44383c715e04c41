import type { RgbImage } from '../../imaging/decodeImage';
import { buildMobileNetGraph, findLayerName } from './mobileNetGraph';
import { computeInputSize, createNetworkInput } from './networkInput';
import { createSession } from './onnxGraph';
import { addFeaturePooling } from './poolingGraph';

const MEAN_LAYER_PATHS = [
  'expanded_conv_13/depthwise/depthwise',
  'expanded_conv_14/expand/Relu6',
  'expanded_conv_16/expand/Relu6',
  'expanded_conv_16/depthwise/depthwise',
  'Conv_1/Relu6',
];
const COVARIANCE_LAYER_PATH = 'expanded_conv_12/add';
const COVARIANCE_CHANNEL_COUNT = 136;
/** The size on which the network's own output layer was trained. */
const NUDITY_INPUT_SIZE = { width: 224, height: 224 };

/** How an image is presented to the network. */
export interface ImageView {
  /** The image is resized to about `edge`² pixels. */
  edge: number;
  isMirrored: boolean;
}

export interface ImageNetwork {
  extractFeatures(image: RgbImage, view: ImageView): Promise<Float32Array>;
  /** Returns the probability, from 0 to 1, that `image` is sexually explicit. */
  computeNudityScore(image: RgbImage): Promise<number>;
}

export async function loadImageNetwork(): Promise<ImageNetwork> {
  const graph = await buildMobileNetGraph();
  const session = await createSession(
    addFeaturePooling(graph, {
      meanLayerNames: MEAN_LAYER_PATHS.map(layerPath => findLayerName(graph, layerPath)),
      covarianceLayerName: findLayerName(graph, COVARIANCE_LAYER_PATH),
      covarianceChannelCount: COVARIANCE_CHANNEL_COUNT,
    }),
  );
  return {
    async extractFeatures(image, { edge, isMirrored }) {
      const input = await createNetworkInput(image, computeInputSize(image, edge), isMirrored);
      const { features } = await session.run(input);
      return features?.data as Float32Array;
    },
    async computeNudityScore(image) {
      const input = await createNetworkInput(image, NUDITY_INPUT_SIZE);
      const { nsfwProbabilities } = await session.run(input);
      // The classes are drawing, hentai, neutral, porn and sexy.
      const [, hentai = 0, , porn = 0] = nsfwProbabilities?.data as Float32Array;
      return hentai + porn;
    },
  };
}
