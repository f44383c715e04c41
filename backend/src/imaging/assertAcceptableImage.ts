import { IMAGE_MAX_PIXELS } from '@samesky/contract';
import sharp, { type Metadata } from 'sharp';

import { AppError } from '../appError';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

async function readImageHeader(file: Buffer): Promise<Metadata> {
  try {
    return await sharp(file, { limitInputPixels: false }).metadata();
  } catch (cause) {
    throw new AppError('UNREADABLE_IMAGE', 'The image field does not hold an image', { cause });
  }
}

/** Reads only the header, so that a refusal is quick and never occupies a worker. */
export async function assertAcceptableImage(file: Buffer): Promise<void> {
  const { format, width, height } = await readImageHeader(file);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new AppError(
      'UNREADABLE_IMAGE',
      `Image format ${format} is not one of ${ACCEPTED_FORMATS.join(', ')}`,
    );
  }
  if (width * height > IMAGE_MAX_PIXELS) {
    throw new AppError(
      'IMAGE_TOO_LARGE',
      `Image of ${width} × ${height} exceeds ${IMAGE_MAX_PIXELS} pixels`,
    );
  }
}
