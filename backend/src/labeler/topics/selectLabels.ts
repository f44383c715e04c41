import { findTopic, getBroadLabel } from '@samesky/contract';

import type { TopicPrediction } from './topicModel';

const FIRST_TOPIC_MIN_PROBABILITY = 0.5;
const FURTHER_TOPIC_MIN_PROBABILITY = 0.25;
const BROAD_LABEL_MIN_PROBABILITY = 0.5;
/** People gather under these. Beside a confident "sunset", "weather" would only add unrelated chats. */
const INTEREST_LABELS = ['animals', 'food', 'nature', 'sport'];
const MAX_TOPIC_LABEL_COUNT = 3;
/** The number of specific topics in `labels` and `alternativeLabels` together. */
const CANDIDATE_COUNT = 6;

export interface LabelSelection {
  /** Confident topics, most probable first, then at most one confident broad label. */
  labels: string[];
  /** The next most probable topics. */
  alternativeLabels: string[];
}

export function getBroadLabelOfTopic(label: string): string {
  const topic = findTopic(label);
  if (!topic) throw new Error(`Label "${label}" is not in the topic catalog.`);
  return getBroadLabel(topic.category);
}

function selectTopicLabels(predictions: TopicPrediction[]): string[] {
  if (!predictions.some(({ probability }) => probability >= FIRST_TOPIC_MIN_PROBABILITY)) return [];
  return predictions
    .slice(0, MAX_TOPIC_LABEL_COUNT)
    .filter(({ probability }) => probability >= FURTHER_TOPIC_MIN_PROBABILITY)
    .map(({ label }) => label);
}

/** A broad label's probability is the sum over its topics, so at most one exceeds the minimum. */
function selectBroadLabels(predictions: TopicPrediction[]): string[] {
  const probabilities = new Map<string, number>();
  for (const { label, probability } of predictions) {
    const broadLabel = getBroadLabelOfTopic(label);
    probabilities.set(broadLabel, (probabilities.get(broadLabel) ?? 0) + probability);
  }
  return [...probabilities]
    .filter(([, probability]) => probability >= BROAD_LABEL_MIN_PROBABILITY)
    .map(([broadLabel]) => broadLabel);
}

/** `predictions` must be sorted by descending probability. */
export function selectLabels(predictions: TopicPrediction[]): LabelSelection {
  const topicLabels = selectTopicLabels(predictions);
  const broadLabels = selectBroadLabels(predictions).filter(
    label => topicLabels.length === 0 || INTEREST_LABELS.includes(label),
  );
  return {
    labels: [...topicLabels, ...broadLabels],
    alternativeLabels: predictions
      .slice(topicLabels.length, CANDIDATE_COUNT)
      .map(({ label }) => label),
  };
}
