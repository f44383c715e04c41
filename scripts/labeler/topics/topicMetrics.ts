import { findTopic } from '@samesky/contract';
import { groupBy } from 'es-toolkit';

import { NUDITY_SCORE_THRESHOLD } from '../../../backend/src/labeler/topics/nudityThreshold';
import { getBroadLabelOfTopic } from '../../../backend/src/labeler/topics/selectLabels';
import type { TopicClassification } from '../../../backend/src/labeler/topics/topicClassifier';

export interface PhotoResult extends TopicClassification {
  expectedLabel: string;
}

export interface Proportion {
  count: number;
  total: number;
}

export interface TopicMetrics {
  topOneAccuracy: Proportion;
  topFiveAccuracy: Proportion;
  /** Photos whose first topic is in the expected category. */
  categoryAccuracy: Proportion;
  /** Photos whose first label is a specific topic. */
  topicCoverage: Proportion;
  topicPrecision: Proportion;
  /** Photos that have a broad label. */
  broadCoverage: Proportion;
  broadPrecision: Proportion;
  /** Photos whose `labels` is empty. */
  unlabelledRate: Proportion;
  /** Photos rejected as black, blank or blurred. */
  unusableRate: Proportion;
  explicitRate: Proportion;
}

function isBroadLabel(label: string): boolean {
  return findTopic(label)?.isBroad === true;
}

function listRankedTopics({ labels, alternativeLabels }: PhotoResult): string[] {
  return [...labels, ...alternativeLabels].filter(label => !isBroadLabel(label));
}

function isFirstTopicCorrect(result: PhotoResult): boolean {
  return listRankedTopics(result)[0] === result.expectedLabel;
}

function isFirstCategoryCorrect(result: PhotoResult): boolean {
  const [firstBroadLabel] = listRankedTopics(result).map(getBroadLabelOfTopic);
  return firstBroadLabel === getBroadLabelOfTopic(result.expectedLabel);
}

function computeProportion(
  results: PhotoResult[],
  predicate: (result: PhotoResult) => boolean,
): Proportion {
  return { count: results.filter(predicate).length, total: results.length };
}

export function computeTopicMetrics(results: PhotoResult[]): TopicMetrics {
  const topicResults = results.filter(({ labels }) => labels.some(label => !isBroadLabel(label)));
  const broadResults = results.filter(({ labels }) => labels.some(isBroadLabel));
  return {
    topOneAccuracy: computeProportion(results, isFirstTopicCorrect),
    topFiveAccuracy: computeProportion(results, result =>
      listRankedTopics(result).slice(0, 5).includes(result.expectedLabel),
    ),
    categoryAccuracy: computeProportion(results, isFirstCategoryCorrect),
    topicCoverage: { count: topicResults.length, total: results.length },
    topicPrecision: computeProportion(topicResults, isFirstTopicCorrect),
    broadCoverage: { count: broadResults.length, total: results.length },
    broadPrecision: computeProportion(broadResults, ({ labels, expectedLabel }) =>
      labels.includes(getBroadLabelOfTopic(expectedLabel)),
    ),
    unlabelledRate: computeProportion(results, ({ labels }) => labels.length === 0),
    unusableRate: computeProportion(results, result => listRankedTopics(result).length === 0),
    explicitRate: computeProportion(results, result => result.nudityScore > NUDITY_SCORE_THRESHOLD),
  };
}

/** Returns the topics whose top-1 accuracy is below `minAccuracy`, least accurate first. */
export function listWeakTopics(
  results: PhotoResult[],
  minAccuracy: number,
): (Proportion & { label: string })[] {
  return Object.entries(groupBy(results, result => result.expectedLabel))
    .map(([label, topicResults]) => ({
      label,
      ...computeProportion(topicResults, isFirstTopicCorrect),
    }))
    .filter(({ count, total }) => count / total < minAccuracy)
    .sort((first, second) => first.count / first.total - second.count / second.total);
}
