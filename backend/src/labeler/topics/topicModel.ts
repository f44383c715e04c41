import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { BACKEND_DIRECTORY } from '../../paths';

export const TOPIC_MODEL_DIRECTORY = path.join(BACKEND_DIRECTORY, 'src/labeler/topics/model');
const MANIFEST_FILE_NAME = 'manifest.json';
const WEIGHTS_FILE_NAME = 'weights.bin';

const manifestSchema = z.object({
  featureCount: z.int().positive(),
  topics: z.array(z.object({ label: z.string(), scale: z.number(), bias: z.number() })),
});

/** A topic's logit is `scale * dot(weights, features) + bias`. */
export interface TopicWeights {
  label: string;
  scale: number;
  bias: number;
  weights: Int8Array;
}

/** A linear classifier of image features. */
export interface TopicModel {
  featureCount: number;
  topics: TopicWeights[];
}

export interface TopicPrediction {
  label: string;
  probability: number;
}

export async function readTopicModel(directory: string): Promise<TopicModel> {
  const manifest = await readFile(path.join(directory, MANIFEST_FILE_NAME), 'utf8');
  const { featureCount, topics } = manifestSchema.parse(JSON.parse(manifest));
  const weights = new Int8Array(await readFile(path.join(directory, WEIGHTS_FILE_NAME)));
  const expectedLength = topics.length * featureCount;
  if (weights.length !== expectedLength) {
    throw new Error(
      `${WEIGHTS_FILE_NAME} has ${weights.length} bytes; expected ${expectedLength}.`,
    );
  }
  return {
    featureCount,
    topics: topics.map((topic, index) => ({
      ...topic,
      weights: weights.subarray(index * featureCount, (index + 1) * featureCount),
    })),
  };
}

export async function writeTopicModel(directory: string, model: TopicModel): Promise<void> {
  const manifest: z.infer<typeof manifestSchema> = {
    featureCount: model.featureCount,
    topics: model.topics.map(({ label, scale, bias }) => ({ label, scale, bias })),
  };
  await writeFile(
    path.join(directory, MANIFEST_FILE_NAME),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
  await writeFile(
    path.join(directory, WEIGHTS_FILE_NAME),
    model.topics.map(topic => topic.weights),
  );
}

export function computeSoftmax(logits: number[]): number[] {
  const maximumLogit = Math.max(...logits);
  const exponentials = logits.map(logit => Math.exp(logit - maximumLogit));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map(value => value / total);
}

function computeLogit({ weights, scale, bias }: TopicWeights, features: Float32Array): number {
  let dotProduct = 0;
  for (let index = 0; index < features.length; index++) {
    dotProduct += (weights[index] ?? 0) * (features[index] ?? 0);
  }
  return scale * dotProduct + bias;
}

/** Returns every topic of `model`, most probable first. */
export function predictTopics(model: TopicModel, features: Float32Array): TopicPrediction[] {
  if (features.length !== model.featureCount) {
    throw new Error(
      `Received ${features.length} features; the model expects ${model.featureCount}.`,
    );
  }
  const probabilities = computeSoftmax(model.topics.map(topic => computeLogit(topic, features)));
  return model.topics
    .map(({ label }, index) => ({ label, probability: probabilities[index] ?? 0 }))
    .sort((first, second) => second.probability - first.probability);
}
