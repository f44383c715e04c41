import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { BACKEND_DIRECTORY } from '../../paths';
import type { TopicModel } from './topicModel';

export const TOPIC_MODEL_DIRECTORY = path.join(BACKEND_DIRECTORY, 'src/labeler/topics/model');
const MANIFEST_FILE_NAME = 'manifest.json';
/** The means and the standard deviations as float32, then each topic's weights as int8. */
const WEIGHTS_FILE_NAME = 'weights.bin';

const manifestSchema = z.object({
  featureCount: z.int().positive(),
  topics: z.array(z.object({ label: z.string(), scale: z.number() })),
});

export async function readTopicModel(directory: string): Promise<TopicModel> {
  const manifest = await readFile(path.join(directory, MANIFEST_FILE_NAME), 'utf8');
  const { featureCount, topics } = manifestSchema.parse(JSON.parse(manifest));
  const { buffer } = new Uint8Array(await readFile(path.join(directory, WEIGHTS_FILE_NAME)));

  const deviationsOffset = featureCount * Float32Array.BYTES_PER_ELEMENT;
  const weightsOffset = 2 * deviationsOffset;
  const expectedLength = weightsOffset + topics.length * featureCount;
  if (buffer.byteLength !== expectedLength) {
    throw new Error(
      `${WEIGHTS_FILE_NAME} has ${buffer.byteLength} bytes; expected ${expectedLength}.`,
    );
  }
  return {
    statistics: {
      means: new Float32Array(buffer, 0, featureCount),
      standardDeviations: new Float32Array(buffer, deviationsOffset, featureCount),
    },
    topics: topics.map((topic, index) => ({
      ...topic,
      weights: new Int8Array(buffer, weightsOffset + index * featureCount, featureCount),
    })),
  };
}

export async function writeTopicModel(directory: string, model: TopicModel): Promise<void> {
  const { means, standardDeviations } = model.statistics;
  const manifest: z.infer<typeof manifestSchema> = {
    featureCount: means.length,
    topics: model.topics.map(({ label, scale }) => ({ label, scale })),
  };
  await mkdir(directory, { recursive: true });
  await writeFile(
    path.join(directory, MANIFEST_FILE_NAME),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
  await writeFile(path.join(directory, WEIGHTS_FILE_NAME), [
    means,
    standardDeviations,
    ...model.topics.map(topic => topic.weights),
  ]);
}
