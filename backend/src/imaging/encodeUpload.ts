import { THUMBNAIL_MAX_EDGE } from '@samesky/contract';

import { openRgbImage, type RgbImage } from './decodeImage';

/** JPEG files. They are encoded from raw pixels, so they carry no metadata. */
export interface EncodedUpload {
  fullFile: Uint8Array;
  thumbnailFile: Uint8Array;
  width: number;
  height: number;
}

export interface ProcessedUpload extends EncodedUpload {
  /** From 0 to 1. */
  nudityScore: number;
}

/** `file` is an encoded image that `assertAcceptableImage` has accepted. */
export type ProcessUpload = (file: Buffer) => Promise<ProcessedUpload>;

export async function encodeUpload(image: RgbImage): Promise<EncodedUpload> {
  const [fullFile, thumbnailFile] = await Promise.all([
    openRgbImage(image).jpeg({ quality: 85 }).toBuffer(),
    openRgbImage(image)
      .resize(THUMBNAIL_MAX_EDGE, THUMBNAIL_MAX_EDGE, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 78 })
      .toBuffer(),
  ]);
  return { fullFile, thumbnailFile, width: image.width, height: image.height };
}
