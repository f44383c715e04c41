import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { decodeImage, type RgbImage } from '../../../backend/src/imaging/decodeImage';
import { BACKEND_DIRECTORY } from '../../../backend/src/paths';

export const FEATURE_CACHE_DIRECTORY = path.join(BACKEND_DIRECTORY, '../.cache/topic-features');

const PROBE_IMAGE: RgbImage = {
  pixels: Uint8Array.from({ length: 160 * 120 * 3 }, (_, index) => (index * index) % 199),
  width: 160,
  height: 120,
};

/** `seed` is a SHA-256 digest of the photo's file, for reproducible random choices. */
export type FeatureExtractor = (image: RgbImage, seed: Buffer) => Promise<Float32Array>;

function computeDigest(data: Uint8Array | Float32Array): Buffer {
  return createHash('sha256').update(data).digest();
}

/**
 * Returns a function from a photo's path to its features, which it caches under `cacheDirectory`.
 * The subdirectory is named after the features of a probe image, so a change to the network or to
 * the preprocessing starts a new one.
 */
export async function openFeatureCache(
  cacheDirectory: string,
  extractFeatures: FeatureExtractor,
): Promise<(filePath: string) => Promise<Float32Array>> {
  const probeFeatures = await extractFeatures(PROBE_IMAGE, computeDigest(PROBE_IMAGE.pixels));
  const directory = path.join(cacheDirectory, computeDigest(probeFeatures).toString('hex'));
  await mkdir(directory, { recursive: true });

  return async filePath => {
    const file = readFileSync(filePath);
    const digest = computeDigest(file);
    const entryPath = path.join(directory, digest.toString('hex'));
    if (existsSync(entryPath)) {
      return new Float32Array(new Uint8Array(readFileSync(entryPath)).buffer);
    }
    const image = await decodeImage(file).catch((cause: unknown) => {
      throw new Error(`Cannot decode ${filePath}.`, { cause });
    });
    const features = await extractFeatures(image, digest);
    // The rename keeps an interrupted run from leaving a partial entry.
    const temporaryPath = `${entryPath}.${process.pid}`;
    await writeFile(temporaryPath, features);
    await rename(temporaryPath, entryPath);
    return features;
  };
}
