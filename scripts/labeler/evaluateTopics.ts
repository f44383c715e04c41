import { readFile } from 'node:fs/promises';

import { decodeImage } from '../../backend/src/imaging/decodeImage';
import {
  createTopicClassifier,
  loadTopicClassifier,
  type TopicClassifier,
} from '../../backend/src/labeler/topics/topicClassifier';
import { listPhotos, resolveSubsetDirectory, splitBySource, type Photo } from './topics/photoSet';
import { startProgressBar } from './topics/progressBar';
import {
  computeTopicMetrics,
  listWeakTopics,
  type PhotoResult,
  type Proportion,
} from './topics/topicMetrics';
import { trainTopicModel } from './topics/trainTopicModel';

const WEAK_TOPIC_ACCURACY = 0.4;

export interface TopicEvaluationOptions {
  /** The parent of `train/` and `validation/`. */
  photoDirectory: string;
  /** Sources whose photos are ignored. */
  excludedSources?: string[];
  /** Retrains without each topic's second-largest source and tests on it. Slow. */
  includeUnseenSources?: boolean;
}

async function classifyPhotos(
  classifier: TopicClassifier,
  photos: Photo[],
): Promise<PhotoResult[]> {
  const progressBar = startProgressBar('Classifying photos', photos.length);
  const results: PhotoResult[] = [];
  for (const { filePath, label } of photos) {
    const image = await decodeImage(await readFile(filePath));
    results.push({ ...(await classifier.classifyImage(image)), expectedLabel: label });
    progressBar.increment();
  }
  return results;
}

function printRow(title: string, { count, total }: Proportion): void {
  const percentage = total === 0 ? 'n/a' : `${((100 * count) / total).toFixed(1)}%`;
  console.log(`${title.padEnd(52)} ${percentage.padStart(6)}  (${count}/${total})`);
}

/** Prints the topic classifier's accuracy on the validation photos. */
export async function evaluateTopics(options: TopicEvaluationOptions): Promise<void> {
  const { photoDirectory, excludedSources = [], includeUnseenSources = false } = options;
  const photos = await listPhotos(
    resolveSubsetDirectory(photoDirectory, 'validation'),
    excludedSources,
  );
  const results = await classifyPhotos(await loadTopicClassifier(), photos);
  const metrics = computeTopicMetrics(results);
  printRow('First topic is right', metrics.topOneAccuracy);
  printRow('Right topic is among the first five', metrics.topFiveAccuracy);
  printRow('Photos whose first label is a specific topic', metrics.topicCoverage);
  printRow('First labels that are right, among those', metrics.topicPrecision);
  printRow('Photos with a broad label', metrics.broadCoverage);
  printRow('Broad labels that are right', metrics.broadPrecision);
  printRow('Photos refused as explicit', metrics.explicitRate);
  console.log('\nWeak topics');
  for (const topic of listWeakTopics(results, WEAK_TOPIC_ACCURACY)) printRow(topic.label, topic);
  if (!includeUnseenSources) return;

  const { trainingPhotos, heldOutPhotos } = splitBySource(
    await listPhotos(resolveSubsetDirectory(photoDirectory, 'train'), excludedSources),
  );
  const classifier = await createTopicClassifier(await trainTopicModel(trainingPhotos));
  const unseenMetrics = computeTopicMetrics(await classifyPhotos(classifier, heldOutPhotos));
  printRow('First topic is right on unseen sources', unseenMetrics.topOneAccuracy);
}
