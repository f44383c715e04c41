import type { RgbImage } from '../../imaging/decodeImage';
import { loadFeatureExtractor } from './featureExtractor';
import { selectLabels, type LabelSelection } from './selectLabels';
import {
  predictTopics,
  readTopicModel,
  TOPIC_MODEL_DIRECTORY,
  type TopicModel,
} from './topicModel';

export interface TopicClassification extends LabelSelection {
  /** From 0 to 1. Compare it with NUDITY_SCORE_THRESHOLD. */
  nudityScore: number;
}

export interface TopicClassifier {
  classifyImage(image: RgbImage): Promise<TopicClassification>;
}

export async function createTopicClassifier(model: TopicModel): Promise<TopicClassifier> {
  const extractFeatures = await loadFeatureExtractor();
  return {
    async classifyImage(image) {
      const { features, nudityScore } = await extractFeatures(image);
      return { ...selectLabels(predictTopics(model, features)), nudityScore };
    },
  };
}

/** Loads the network and the committed topic model. */
export async function loadTopicClassifier(): Promise<TopicClassifier> {
  return createTopicClassifier(await readTopicModel(TOPIC_MODEL_DIRECTORY));
}
