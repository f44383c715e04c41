import { readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  findTopic,
  IMAGE_MAX_EDGE,
  normalizeLabel,
  type Capture,
  type Page,
  type Suggestion,
} from '@samesky/contract';
import { median, uniq } from 'es-toolkit';
import sharp from 'sharp';
import { z } from 'zod';

import { createTestChat } from '../../../test/factories/chats';
import { createTestUser, type TestUser } from '../../../test/factories/users';
import { listPhotos } from '../topics/photoSet';
import { startProgressBar } from '../topics/progressBar';
import { runWithTemporaryBackend } from './evaluationBackend';

const TOP_SUGGESTION_COUNT = 3;
const TIMED_PHOTO_COUNT = 25;

/** Maps each file name in `titles/` to its title. */
const expectedTitlesSchema = z.record(z.string(), z.string());

interface TitlePhoto {
  filePath: string;
  label: string;
}

function printRow(title: string, value: string, detail = ''): void {
  console.log(`${title.padEnd(52)} ${value.padStart(6)}  ${detail}`.trimEnd());
}

function printProportion(title: string, count: number, total: number): void {
  printRow(title, `${((100 * count) / total).toFixed(1)}%`, `(${count}/${total})`);
}

async function listTitlePhotos(directory: string): Promise<TitlePhoto[]> {
  const content = await readFile(path.join(directory, 'expected.json'), 'utf8');
  return Object.entries(expectedTitlesSchema.parse(JSON.parse(content))).map(
    ([fileName, title]) => ({
      filePath: path.join(directory, fileName),
      label: normalizeLabel(title),
    }),
  );
}

async function postCapture(user: TestUser, file: Buffer): Promise<Capture> {
  return (await user.postImage('/captures', file).expect(201)).body;
}

async function reportTitleMatches(user: TestUser, photos: TitlePhoto[]): Promise<void> {
  const progressBar = startProgressBar('Reading titles', photos.length);
  let foundCount = 0;
  let wrongCount = 0;
  for (const { filePath, label } of photos) {
    const capture = await postCapture(user, await readFile(filePath));
    const response = await user.get('/suggestions', { captureId: capture.id }).expect(200);
    const chatLabels = (response.body as Page<Suggestion>).items.flatMap(chat => chat.sharedLabels);
    if (chatLabels.slice(0, TOP_SUGGESTION_COUNT).includes(label)) foundCount += 1;
    if (chatLabels.some(chatLabel => chatLabel !== label)) wrongCount += 1;
    progressBar.increment();
  }
  progressBar.stop();
  printProportion('Posters and covers whose chat is in the top three', foundCount, photos.length);
  printProportion('Posters and covers that match a wrong title', wrongCount, photos.length);
}

async function reportIncidentalText(user: TestUser, photos: { filePath: string }[]): Promise<void> {
  const progressBar = startProgressBar('Reading scenes', photos.length);
  let textLabelCount = 0;
  for (const { filePath } of photos) {
    const { labels } = await postCapture(user, await readFile(filePath));
    if (labels.some(label => !findTopic(label))) textLabelCount += 1;
    progressBar.increment();
  }
  progressBar.stop();
  printProportion('Validation photos that get a text label', textLabelCount, photos.length);
}

/** Times evenly spaced photos one at a time, each scaled to the size that the app sends. */
async function reportMedianTime(
  title: string,
  user: TestUser,
  photos: { filePath: string }[],
): Promise<void> {
  const interval = Math.ceil(photos.length / TIMED_PHOTO_COUNT);
  const elapsedTimesMs: number[] = [];
  const cpuTimesMs: number[] = [];
  for (const { filePath } of photos.filter((_, index) => index % interval === 0)) {
    const file = await sharp(filePath)
      .resize(IMAGE_MAX_EDGE, IMAGE_MAX_EDGE, { fit: 'inside' })
      .jpeg()
      .toBuffer();
    const startTime = performance.now();
    const startUsage = process.cpuUsage();
    await postCapture(user, file);
    const usage = process.cpuUsage(startUsage);
    elapsedTimesMs.push(performance.now() - startTime);
    cpuTimesMs.push((usage.user + usage.system) / 1000);
  }
  const cpuTime = `(${Math.round(median(cpuTimesMs))} ms of CPU time)`;
  printRow(title, `${Math.round(median(elapsedTimesMs))} ms`, cpuTime);
}

/** Prints what `POST /captures` and `GET /suggestions` make of text, given one chat per title. */
export async function evaluateTitles(photoDirectory: string): Promise<void> {
  const titlePhotos = await listTitlePhotos(path.join(photoDirectory, 'titles'));
  const scenePhotos = await listPhotos(path.join(photoDirectory, 'validation'), []);

  await runWithTemporaryBackend(async backend => {
    const creator = await createTestUser(backend);
    for (const label of uniq(titlePhotos.map(photo => photo.label))) {
      await createTestChat(creator, { topicLabels: [label] });
    }

    const user = await createTestUser(backend);
    await reportTitleMatches(user, titlePhotos);
    await reportIncidentalText(user, scenePhotos);
    await reportMedianTime('POST /captures, median for a scene', user, scenePhotos);
    await reportMedianTime('POST /captures, median with text', user, titlePhotos);
    const peakMegabytes = Math.round((process.resourceUsage().maxRSS * 1024) / 1e6);
    printRow('Peak memory of the backend and this script', `${peakMegabytes} MB`);
  });
}
