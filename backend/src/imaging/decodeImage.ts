import { IMAGE_MAX_EDGE, IMAGE_MAX_PIXELS } from '@samesky/contract';
import sharp, { type Sharp } from 'sharp';

import { AppError } from '../appError';

/** Upright 8-bit sRGB pixels, three channels, row by row. */
export interface RgbImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

async function openImageFile(file: Uint8Array): Promise<Sharp> {
  const image = sharp(file, { limitInputPixels: IMAGE_MAX_PIXELS, failOn: 'error' });
  const { compression } = await image.metadata();
  if (compression !== 'hevc') return image.autoOrient();

  // The prebuilt sharp binary reads HEIC headers but has no HEVC decoder. This one costs 20 MB in
  // every thread that imports it.
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer: file });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** Decodes `file` by its content, to at most IMAGE_MAX_EDGE pixels on the long edge. */
export async function decodeImage(file: Uint8Array): Promise<RgbImage> {
  try {
    const image = await openImageFile(file);
    const { data, info } = await image
      .resize(IMAGE_MAX_EDGE, IMAGE_MAX_EDGE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
  } catch (cause) {
    throw new AppError('UNREADABLE_IMAGE', 'The image data is corrupt or truncated', { cause });
  }
}

export function openRgbImage({ pixels, width, height }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}
