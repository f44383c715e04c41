import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { findTopic } from '@samesky/contract';
import { groupBy } from 'es-toolkit';

/** Matches `<category>/<topic>/<source>__<id>.<extension>`; the source prefix is optional. */
const PHOTO_PATH_PATTERN = /^[^/]+\/([^/]+)\/(?:([^/]+?)__)?[^/]+\.(?:heic|jpe?g|png|webp)$/i;
const DEFAULT_SOURCE = 'unknown';
const UNSEEN_SOURCE_MIN_PHOTO_COUNT = 20;

export interface Photo {
  filePath: string;
  label: string;
  /** The data set that the photo comes from. */
  source: string;
}

export interface PhotoSplit {
  trainingPhotos: Photo[];
  heldOutPhotos: Photo[];
}

/** `photoDirectory` is the parent of `train/` and `validation/`, or one of those two. */
export function resolveSubsetDirectory(
  photoDirectory: string,
  subset: 'train' | 'validation',
): string {
  const subsetDirectory = path.join(photoDirectory, subset);
  return existsSync(subsetDirectory) ? subsetDirectory : path.join(photoDirectory, '..', subset);
}

/** Lists the photos under `directory`, sorted by path. */
export async function listPhotos(directory: string, excludedSources: string[]): Promise<Photo[]> {
  const relativePaths = await readdir(directory, { recursive: true });
  const photos: Photo[] = [];
  for (const relativePath of relativePaths.sort()) {
    const match = PHOTO_PATH_PATTERN.exec(relativePath.replaceAll(path.sep, '/'));
    const [, topicDirectory, source = DEFAULT_SOURCE] = match ?? [];
    if (!topicDirectory || excludedSources.includes(source)) continue;

    const topic = findTopic(topicDirectory.replaceAll('-', ' '));
    if (!topic || topic.isBroad) {
      throw new Error(`Directory "${topicDirectory}" does not name a specific catalog topic.`);
    }
    photos.push({ filePath: path.join(directory, relativePath), label: topic.label, source });
  }
  if (photos.length === 0) throw new Error(`No photos in ${directory}/<category>/<topic>/.`);
  return photos;
}

/** Holds out each topic's second-largest source, where that has at least 20 photos. */
export function splitBySource(photos: Photo[]): PhotoSplit {
  const heldOutPhotos = Object.values(groupBy(photos, photo => photo.label)).flatMap(
    topicPhotos => {
      const sourceGroups = Object.values(groupBy(topicPhotos, photo => photo.source));
      const [, secondLargestGroup = []] = sourceGroups.sort(
        (first, second) => second.length - first.length,
      );
      return secondLargestGroup.length >= UNSEEN_SOURCE_MIN_PHOTO_COUNT ? secondLargestGroup : [];
    },
  );
  const heldOutSet = new Set(heldOutPhotos);
  return { trainingPhotos: photos.filter(photo => !heldOutSet.has(photo)), heldOutPhotos };
}
