import { once } from 'es-toolkit';
import sharp from 'sharp';

import { AppError } from '../appError';
import { decodeImage, openRgbImage, type RgbImage } from '../imaging/decodeImage';
import { encodeUpload, type ProcessedUpload } from '../imaging/encodeUpload';
import type { PhotoReading } from './photoReading';
import { loadQrCodeReader } from './qrCodeReader';
import { selectText } from './text/selectText';
import { loadTextReader } from './text/textReader';
import { loadTopicClassifier } from './topics/topicClassifier';
import type { WorkerResult, WorkerTask } from './workerProtocol';

// No image is processed twice, and the pool already provides the parallelism.
sharp.cache(false);
sharp.concurrency(1);

const loadModels = once(async () => ({
  topicClassifier: await loadTopicClassifier(),
  readText: await loadTextReader(),
  readQrCodes: await loadQrCodeReader(),
}));

async function runTask<Value>(
  { file, startDeadline }: WorkerTask,
  processImage: (image: RgbImage) => Promise<Value>,
): Promise<WorkerResult<Value>> {
  if (Date.now() > startDeadline) return { status: 'expired' };
  try {
    return { status: 'done', value: await processImage(await decodeImage(file)) };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { status: 'refused', code: error.code, message: error.message };
  }
}

export async function prepareWorker(): Promise<void> {
  await loadModels();
}

/** Needs no models. */
export function convertToPng(task: WorkerTask): Promise<WorkerResult<Uint8Array>> {
  return runTask(task, image => openRgbImage(image).png({ compressionLevel: 0 }).toBuffer());
}

export function labelPhoto(task: WorkerTask): Promise<WorkerResult<PhotoReading>> {
  return runTask(task, async image => {
    const { topicClassifier, readText, readQrCodes } = await loadModels();
    const { labels, alternativeLabels } = await topicClassifier.classifyImage(image);
    const textRows = selectText(await readText(image), { ...image, labels });
    return { labels, alternativeLabels, textRows, qrCodeTexts: await readQrCodes(image) };
  });
}

export function processUpload(task: WorkerTask): Promise<WorkerResult<ProcessedUpload>> {
  return runTask(task, async image => {
    const { topicClassifier } = await loadModels();
    const { nudityScore } = await topicClassifier.classifyImage(image);
    return { ...(await encodeUpload(image)), nudityScore };
  });
}
