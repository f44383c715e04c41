import { readFile } from 'node:fs/promises';

import { decodeImage } from '../../../backend/src/imaging/decodeImage';
import { loadFeatureExtractor } from '../../../backend/src/labeler/topics/featureExtractor';
import type { TopicModel } from '../../../backend/src/labeler/topics/topicModel';
import { fitTopicModel, type Example } from './fitTopicModel';
import type { Photo } from './photoSet';
import { startProgressBar } from './progressBar';

export async function trainTopicModel(photos: Photo[]): Promise<TopicModel> {
  const extractFeatures = await loadFeatureExtractor();
  const progressBar = startProgressBar('Extracting features', photos.length);
  const examples: Example[] = [];
  for (const { filePath, label, source } of photos) {
    const { features } = await extractFeatures(await decodeImage(await readFile(filePath)));
    examples.push({ label, source, features });
    progressBar.increment();
  }
  return fitTopicModel(examples);
}
