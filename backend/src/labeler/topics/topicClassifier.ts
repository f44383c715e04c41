import { openRgbImage, type RgbImage } from '../../imaging/decodeImage';
import { isFrameUsable } from './frameQuality';
import { loadImageNetwork, type ImageView } from './imageNetwork';
import { selectLabels, type LabelSelection } from './selectLabels';
import { predictTopics, type TopicModel } from './topicModel';
import { readTopicModel, TOPIC_MODEL_DIRECTORY } from './topicModelFiles';

/** One reduction to this long edge makes every later resize cheap. */
const WORKING_EDGE = 512;
const VIEWS: ImageView[] = [
  { edge: 256, isMirrored: true },
  { edge: 320, isMirrored: false },
];

/** Both label lists are empty for a black, blank or heavily blurred image. */
export interface TopicClassification extends LabelSelection {
  /** From 0 to 1. Compare it with NUDITY_SCORE_THRESHOLD. */
  nudityScore: number;
}

export interface TopicClassifier {
  classifyImage(image: RgbImage): Promise<TopicClassification>;
}

async function reduceImage(image: RgbImage): Promise<RgbImage> {
  if (Math.max(image.width, image.height) <= WORKING_EDGE) return image;
  const { data, info } = await openRgbImage(image)
    .resize(WORKING_EDGE, WORKING_EDGE, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export async function createTopicClassifier(model: TopicModel): Promise<TopicClassifier> {
  const network = await loadImageNetwork();
  return {
    async classifyImage(fullImage) {
      const image = await reduceImage(fullImage);
      const nudityScore = await network.computeNudityScore(image);
      if (!(await isFrameUsable(image))) return { labels: [], alternativeLabels: [], nudityScore };

      const viewFeatures: Float32Array[] = [];
      for (const view of VIEWS) viewFeatures.push(await network.extractFeatures(image, view));
      return { ...selectLabels(predictTopics(model, viewFeatures)), nudityScore };
    },
  };
}

/** Loads the network and the committed topic model. */
export async function loadTopicClassifier(): Promise<TopicClassifier> {
  return createTopicClassifier(await readTopicModel(TOPIC_MODEL_DIRECTORY));
}
