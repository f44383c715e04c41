import { computeDotProduct, computeMeanVector, scaleVector } from './vectors';

/** Converts regression scores to logits whose softmax is a calibrated probability. */
const LOGIT_SCALE = 24;

/** The statistics of the training features, one value per feature. */
export interface FeatureStatistics {
  means: Float32Array;
  standardDeviations: Float32Array;
}

/** A topic's score is `scale` times the dot product of `weights` and the normalized features. */
export interface TopicWeights {
  label: string;
  scale: number;
  weights: Int8Array;
}

/** A linear classifier of image features. */
export interface TopicModel {
  statistics: FeatureStatistics;
  topics: TopicWeights[];
}

export interface TopicPrediction {
  label: string;
  probability: number;
}

/** Standardizes each feature, then scales the vector to unit length. */
export function normalizeFeatures(
  features: Float32Array,
  statistics: FeatureStatistics,
): Float32Array {
  const { means, standardDeviations } = statistics;
  if (features.length !== means.length) {
    throw new Error(`Received ${features.length} features; the model expects ${means.length}.`);
  }
  const standardScores = new Float32Array(features.length);
  for (let index = 0; index < features.length; index++) {
    standardScores[index] =
      ((features[index] ?? 0) - (means[index] ?? 0)) / (standardDeviations[index] ?? 1);
  }
  const norm = Math.sqrt(computeDotProduct(standardScores, standardScores));
  return norm === 0 ? standardScores : scaleVector(standardScores, 1 / norm);
}

/**
 * Returns every topic of `model`, most probable first.
 * `viewFeatures` holds one feature vector for each view of the same image.
 */
export function predictTopics(model: TopicModel, viewFeatures: Float32Array[]): TopicPrediction[] {
  const input = computeMeanVector(
    viewFeatures.map(features => normalizeFeatures(features, model.statistics)),
  );
  const exponentials = model.topics.map(({ label, scale, weights }) => ({
    label,
    value: Math.exp(LOGIT_SCALE * scale * computeDotProduct(weights, input)),
  }));
  const total = exponentials.reduce((sum, { value }) => sum + value, 0);
  return exponentials
    .map(({ label, value }) => ({ label, probability: value / total }))
    .sort((first, second) => second.probability - first.probability);
}
