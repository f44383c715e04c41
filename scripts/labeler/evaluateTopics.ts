import { readFile } from 'node:fs/promises';

import { decodeImage, type RgbImage } from '../../backend/src/imaging/decodeImage';
import {
  createTopicClassifier,
  loadTopicClassifier,
  type TopicClassifier,
} from '../../backend/src/labeler/topics/topicClassifier';
import { blurImage, cropToAspectRatio, dimImage, tiltImage } from './topics/distortions';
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
const DISTORTION_SAMPLE_INTERVAL = 4;

type Distortion = (image: RgbImage) => RgbImage | Promise<RgbImage>;

const DISTORTIONS: Record<string, Distortion> = {
  Undistorted: image => image,
  'Tilted by 15 degrees': image => tiltImage(image, 15),
  'Dimmed to 30%': image => dimImage(image, 0.3),
  'Blurred by 0.6% of the long edge': image => blurImage(image, 0.006),
  'Cropped to 9:16': image => cropToAspectRatio(image, 9 / 16),
};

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
  distortImage: Distortion = image => image,
): Promise<PhotoResult[]> {
  const progressBar = startProgressBar('Classifying photos', photos.length);
  const results: PhotoResult[] = [];
  for (const { filePath, label } of photos) {
    const image = await distortImage(await decodeImage(await readFile(filePath)));
    results.push({ ...(await classifier.classifyImage(image)), expectedLabel: label });
    progressBar.increment();
  }
  progressBar.stop();
  return results;
}

function printRow(title: string, { count, total }: Proportion): void {
  const percentage = total === 0 ? 'n/a' : `${((100 * count) / total).toFixed(1)}%`;
  console.log(`  ${title.padEnd(50)} ${percentage.padStart(6)}  (${count}/${total})`);
}

function printMetrics(heading: string, results: PhotoResult[]): void {
  const metrics = computeTopicMetrics(results);
  console.log(`\n${heading}`);
  printRow('First topic is right', metrics.topOneAccuracy);
  printRow('Right topic is among the first five', metrics.topFiveAccuracy);
  printRow('First topic is in the right category', metrics.categoryAccuracy);
  printRow('Photos whose first label is a specific topic', metrics.topicCoverage);
  printRow('First labels that are right, among those', metrics.topicPrecision);
  printRow('Photos with a broad label', metrics.broadCoverage);
  printRow('Broad labels that are right', metrics.broadPrecision);
  printRow('Photos with no label', metrics.unlabelledRate);
  printRow('Photos rejected as black, blank or blurred', metrics.unusableRate);
  printRow('Photos above the nudity threshold', metrics.explicitRate);
}

async function evaluateDistortions(classifier: TopicClassifier, photos: Photo[]): Promise<void> {
  const sample = photos.filter((_, index) => index % DISTORTION_SAMPLE_INTERVAL === 0);
  const accuracies = new Map<string, Proportion>();
  for (const [title, distortImage] of Object.entries(DISTORTIONS)) {
    const results = await classifyPhotos(classifier, sample, distortImage);
    accuracies.set(title, computeTopicMetrics(results).topOneAccuracy);
  }
  console.log('\nDistorted validation photos (first topic is right)');
  for (const [title, accuracy] of accuracies) printRow(title, accuracy);
}

async function evaluateUnseenSources(photos: Photo[]): Promise<void> {
  const { trainingPhotos, heldOutPhotos } = splitBySource(photos);
  const classifier = await createTopicClassifier(await trainTopicModel(trainingPhotos));
  printMetrics('Topics on unseen sources', await classifyPhotos(classifier, heldOutPhotos));
}

/** Prints the accuracy of the topic classifier. The committed model is not changed. */
export async function evaluateTopics(options: TopicEvaluationOptions): Promise<void> {
  const { photoDirectory, excludedSources = [] } = options;
  const validationDirectory = resolveSubsetDirectory(photoDirectory, 'validation');
  const photos = await listPhotos(validationDirectory, excludedSources);
  const classifier = await loadTopicClassifier();

  const results = await classifyPhotos(classifier, photos);
  printMetrics('Topics on the validation photos', results);
  console.log('\nWeak topics (first topic is right)');
  for (const topic of listWeakTopics(results, WEAK_TOPIC_ACCURACY)) printRow(topic.label, topic);

  await evaluateDistortions(classifier, photos);
  if (options.includeUnseenSources) {
    const trainingDirectory = resolveSubsetDirectory(photoDirectory, 'train');
    await evaluateUnseenSources(await listPhotos(trainingDirectory, excludedSources));
  }
}
