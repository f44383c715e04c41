import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { openFeatureCache } from './featureCache';

describe('openFeatureCache', () => {
  let directory: string;
  let photoPath: string;

  beforeEach(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'feature-cache-'));
    photoPath = path.join(directory, 'photo.png');
    await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } }).toFile(
      photoPath,
    );
  });

  afterEach(() => rm(directory, { recursive: true }));

  it('does not extract the features of a photo twice', async () => {
    const extractFeatures = jest.fn(async () => Float32Array.of(1, 2));
    const getFeatures = await openFeatureCache(directory, extractFeatures);
    await getFeatures(photoPath);
    extractFeatures.mockClear();

    expect(await getFeatures(photoPath)).toEqual(Float32Array.of(1, 2));
    expect(extractFeatures).not.toHaveBeenCalled();
  });

  it('ignores the entries of a different extractor', async () => {
    const getOldFeatures = await openFeatureCache(directory, async () => Float32Array.of(1));
    await getOldFeatures(photoPath);

    const getNewFeatures = await openFeatureCache(directory, async () => Float32Array.of(2));

    expect(await getNewFeatures(photoPath)).toEqual(Float32Array.of(2));
  });

  it('names a file that it cannot decode', async () => {
    await writeFile(photoPath, 'not an image');
    const getFeatures = await openFeatureCache(directory, async () => Float32Array.of(1));

    await expect(getFeatures(photoPath)).rejects.toThrow(photoPath);
  });
});
