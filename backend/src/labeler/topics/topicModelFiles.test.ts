import { mkdtemp, rm, truncate } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { TOPICS } from '@samesky/contract';

import type { TopicModel } from './topicModel';
import { readTopicModel, TOPIC_MODEL_DIRECTORY, writeTopicModel } from './topicModelFiles';

const SMALL_MODEL: TopicModel = {
  statistics: { means: Float32Array.of(0.5, -1, 2), standardDeviations: Float32Array.of(1, 2, 3) },
  topics: [
    { label: 'cat', scale: 0.25, weights: Int8Array.of(127, -127, 0) },
    { label: 'dog', scale: 0.5, weights: Int8Array.of(1, 2, 3) },
  ],
};

describe('readTopicModel', () => {
  let directory: string;

  beforeEach(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'topic-model-'));
  });

  afterEach(() => rm(directory, { recursive: true }));

  it('returns the model that writeTopicModel stored', async () => {
    await writeTopicModel(directory, SMALL_MODEL);

    expect(await readTopicModel(directory)).toEqual(SMALL_MODEL);
  });

  it('rejects a truncated weights file', async () => {
    await writeTopicModel(directory, SMALL_MODEL);
    await truncate(path.join(directory, 'weights.bin'), 20);

    await expect(readTopicModel(directory)).rejects.toThrow('has 20 bytes; expected 30');
  });
});

describe('the committed model', () => {
  it('names only specific topics, in the spelling of the catalog', async () => {
    const catalogLabels = TOPICS.filter(topic => !topic.isBroad).map(topic => topic.label);

    const { topics } = await readTopicModel(TOPIC_MODEL_DIRECTORY);

    expect(catalogLabels).toEqual(expect.arrayContaining(topics.map(topic => topic.label)));
  });
});
