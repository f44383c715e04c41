import { createHash } from 'node:crypto';
import path from 'node:path';

import { loadImageNetwork, type ImageView } from '../../../backend/src/labeler/topics/imageNetwork';
import type { TopicModel } from '../../../backend/src/labeler/topics/topicModel';
import { distortRandomly } from './distortions';
import { FEATURE_CACHE_DIRECTORY, openFeatureCache } from './featureCache';
import { fitTopicModel, MAX_ITERATION_COUNT, type Example } from './fitTopicModel';
import type { Photo } from './photoSet';
import { startProgressBar } from './progressBar';

const ORIGINAL_VIEW: ImageView = { edge: 288, isMirrored: false };
const DISTORTED_VIEW: ImageView = { edge: 256, isMirrored: true };
/** The share of photos that also contribute a distorted copy. */
const DISTORTED_SHARE = 0.4;

/** Depends on the file name alone, so that excluding a source changes no other photo's choice. */
function hasDistortedCopy({ filePath }: Photo): boolean {
  const digest = createHash('sha256').update(path.basename(filePath)).digest();
  return digest.readUInt8() < DISTORTED_SHARE * 256;
}

async function extractExamples(photos: Photo[]): Promise<Example[]> {
  const network = await loadImageNetwork();
  const getOriginalFeatures = await openFeatureCache(FEATURE_CACHE_DIRECTORY, image =>
    network.extractFeatures(image, ORIGINAL_VIEW),
  );
  const getDistortedFeatures = await openFeatureCache(
    FEATURE_CACHE_DIRECTORY,
    async (image, seed) =>
      network.extractFeatures(await distortRandomly(image, seed), DISTORTED_VIEW),
  );

  const progressBar = startProgressBar('Extracting features', photos.length);
  const examples: Example[] = [];
  for (const photo of photos) {
    const { filePath, label } = photo;
    examples.push({ label, features: await getOriginalFeatures(filePath) });
    if (hasDistortedCopy(photo)) {
      examples.push({ label, features: await getDistortedFeatures(filePath) });
    }
    progressBar.increment();
  }
  progressBar.stop();
  return examples;
}

export async function trainTopicModel(photos: Photo[]): Promise<TopicModel> {
  const examples = await extractExamples(photos);
  const progressBar = startProgressBar('Fitting the classifier', MAX_ITERATION_COUNT);
  const model = await fitTopicModel(examples, () => progressBar.increment());
  progressBar.stop();
  return model;
}
