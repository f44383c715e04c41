import { groupBy } from 'es-toolkit';

import { getBroadLabelOfTopic } from '../../../backend/src/labeler/topics/selectLabels';
import {
  normalizeFeatures,
  type FeatureStatistics,
  type TopicModel,
  type TopicWeights,
} from '../../../backend/src/labeler/topics/topicModel';
import {
  addScaledVector,
  computeMeanVector,
  scaleVector,
} from '../../../backend/src/labeler/topics/vectors';
import { solveLinearSystems } from './conjugateGradients';
import {
  createMatrix,
  multiplyMatrices,
  setRow,
  splitRows,
  stackRows,
  type Matrix,
} from './matrix';

export const MAX_ITERATION_COUNT = 30;
const RIDGE_PENALTY = 0.5;
/** Added to the target of every topic in the example's category, so related topics share data. */
const CATEGORY_TARGET = 0.15;
/** Keeps an almost constant feature from being amplified. */
const MIN_STANDARD_DEVIATION = 1e-3;
const MAX_INT8 = 127;

export interface Example {
  label: string;
  features: Float32Array;
}

function computeFeatureStatistics(examples: Example[]): FeatureStatistics {
  const means = computeMeanVector(examples.map(example => example.features));
  const squaredDeviations = new Float32Array(means.length);
  for (const { features } of examples) {
    for (let index = 0; index < means.length; index++) {
      const deviation = (features[index] ?? 0) - (means[index] ?? 0);
      squaredDeviations[index] = (squaredDeviations[index] ?? 0) + deviation * deviation;
    }
  }
  const standardDeviations = squaredDeviations.map(sum =>
    Math.max(Math.sqrt(sum / examples.length), MIN_STANDARD_DEVIATION),
  );
  return { means, standardDeviations };
}

/** Returns the target scores for an example of `exampleLabel`, one for each of `labels`. */
function createTargetScores(exampleLabel: string, labels: string[]): Float32Array {
  return Float32Array.from(labels, label => {
    const isSameCategory = getBroadLabelOfTopic(label) === getBroadLabelOfTopic(exampleLabel);
    return Number(label === exampleLabel) + CATEGORY_TARGET * Number(isSameCategory);
  });
}

/** Solves (inputsᵀ·inputs + RIDGE_PENALTY·I)·w = inputsᵀ·t for each column t of `targets`. */
async function solveRidgeRegression(
  inputs: Matrix,
  targets: Matrix,
  onIteration?: () => void,
): Promise<Float32Array[]> {
  async function applyNormalMatrix(vectors: Float32Array[]): Promise<Float32Array[]> {
    const weights = stackRows(vectors);
    const scores = await multiplyMatrices(inputs, weights, 'right');
    const products = await multiplyMatrices(scores, inputs, 'left');
    addScaledVector(products.values, weights.values, RIDGE_PENALTY);
    onIteration?.();
    return splitRows(products);
  }
  const correlations = splitRows(await multiplyMatrices(targets, inputs, 'left'));
  return solveLinearSystems(applyNormalMatrix, correlations, MAX_ITERATION_COUNT);
}

function quantizeWeights(label: string, weights: Float32Array): TopicWeights {
  const maxMagnitude = weights.reduce((maximum, weight) => Math.max(maximum, Math.abs(weight)), 0);
  const scale = maxMagnitude / MAX_INT8;
  return { label, scale, weights: Int8Array.from(weights, weight => Math.round(weight / scale)) };
}

/** Fits a ridge regression in which each topic has the same total weight. */
export async function fitTopicModel(
  examples: Example[],
  onIteration?: () => void,
): Promise<TopicModel> {
  const statistics = computeFeatureStatistics(examples);
  const examplesByLabel = groupBy(examples, example => example.label);
  const labels = Object.keys(examplesByLabel);
  const meanTargetScores = computeMeanVector(
    labels.map(label => createTargetScores(label, labels)),
  );

  const inputs = createMatrix(examples.length, statistics.means.length);
  const targets = createMatrix(examples.length, labels.length);
  let rowIndex = 0;
  for (const [label, topicExamples] of Object.entries(examplesByLabel)) {
    // Scaling a row by the square root of its weight gives weighted least squares.
    const rowScale = Math.sqrt(examples.length / labels.length / topicExamples.length);
    const targetRow = scaleVector(createTargetScores(label, labels), rowScale);
    addScaledVector(targetRow, meanTargetScores, -rowScale);
    for (const { features } of topicExamples) {
      setRow(inputs, rowIndex, scaleVector(normalizeFeatures(features, statistics), rowScale));
      setRow(targets, rowIndex, targetRow);
      rowIndex++;
    }
  }

  const solutions = await solveRidgeRegression(inputs, targets, onIteration);
  return {
    statistics,
    topics: solutions.map((weights, index) => quantizeWeights(labels[index] ?? '', weights)),
  };
}
