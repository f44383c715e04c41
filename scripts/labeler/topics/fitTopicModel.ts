import type { TopicModel } from '../../../backend/src/labeler/topics/topicModel';
import { solveLinearSystems } from './conjugateGradients';
import { groupItems } from './groupItems';
import {
  addScaledVector,
  computeDotProduct,
  computeMeanVector,
  getRow,
  multiplyMatrices,
  stackRows,
} from './matrix';

const COVARIANCE_SHRINKAGE = 0.3;
const SOFTMAX_TEMPERATURE = 6;

export interface Example {
  label: string;
  source: string;
  features: Float32Array;
}

/** Linear discriminant analysis with a shrunk covariance matrix. */
export async function fitTopicModel(examples: Example[]): Promise<TopicModel> {
  const overallMean = computeMeanVector(examples.map(example => example.features));
  const groups = [...groupItems(examples, example => example.label)];
  const residuals: Float32Array[] = [];
  const meanOffsets = groups.map(([, group]) => {
    const mean = computeMeanVector(group.map(example => example.features));
    for (const { features } of group) {
      const residual = features.slice();
      addScaledVector(residual, mean, -1);
      residuals.push(residual);
    }
    addScaledVector(mean, overallMean, -1);
    return mean;
  });
  const residualMatrix = stackRows(residuals);
  const scatter = await multiplyMatrices(residualMatrix, residualMatrix, 'left');
  for (let index = 0; index < scatter.rowCount; index++) {
    const row = getRow(scatter, index);
    row[index] = (row[index] ?? 0) * (1 + COVARIANCE_SHRINKAGE) + examples.length * 1e-4;
  }
  const solutions = await solveLinearSystems(scatter, meanOffsets);
  const topics = groups.map(([label, group], index) => {
    const solution = solutions[index] ?? new Float32Array();
    const step = Math.max(...solution.map(Math.abs)) / 127;
    const weights = solution.map(value => Math.round(value / step));
    const scale = (step * examples.length) / SOFTMAX_TEMPERATURE;
    const midpoint = computeMeanVector([
      overallMean,
      computeMeanVector(group.map(example => example.features)),
    ]);
    return {
      label,
      scale,
      bias: -scale * computeDotProduct(weights, midpoint),
      weights: Int8Array.from(weights),
    };
  });
  return { featureCount: overallMean.length, topics };
}
