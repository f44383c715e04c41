import { randomBytes } from 'node:crypto';

import type { UploadedImage } from '@samesky/contract';
import { subHours } from 'date-fns/subHours';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { NUDITY_SCORE_THRESHOLD } from '../../labeler/topics/nudityThreshold';
import type { ImageRecord } from './images.repository';
import { toUploadedImage } from './images.responses';

const UNATTACHED_IMAGE_LIFETIME_HOURS = 24;
const PURGE_BATCH_SIZE = 200;

export const IMAGE_VARIANTS = ['full', 'thumbnail'] as const;
type ImageVariant = (typeof IMAGE_VARIANTS)[number];

function getFileName(imageId: string, variant: ImageVariant): string {
  return `${imageId}-${variant}.jpg`;
}

export async function uploadImage(
  context: AppContext,
  userId: string,
  file: Buffer,
): Promise<UploadedImage> {
  const { fullFile, thumbnailFile, width, height, nudityScore } = await context.processUpload(file);
  if (nudityScore > NUDITY_SCORE_THRESHOLD) {
    throw new AppError('EXPLICIT_IMAGE', "The image's nudity score exceeds the threshold");
  }

  const image = { id: randomBytes(16).toString('hex'), width, height };
  // The row comes first, so that a crash leaves no file that the purge cannot find.
  await context.repositories.images.insertImage({
    ...image,
    uploaderId: userId,
    createdAt: context.clock.now(),
  });
  await Promise.all([
    context.imageStore.writeFile(getFileName(image.id, 'full'), fullFile),
    context.imageStore.writeFile(getFileName(image.id, 'thumbnail'), thumbnailFile),
  ]);
  return toUploadedImage(image);
}

/** Returns null for an unknown or released image. */
export async function readImage(
  context: AppContext,
  imageId: string,
  variant: ImageVariant,
): Promise<{ content: Buffer; isSelfie: boolean } | null> {
  const image = await context.repositories.images.findImage(imageId);
  if (!image) return null;
  const content = await context.imageStore.readFile(getFileName(imageId, variant));
  return content && { content, isSelfie: image.isSelfie };
}

/** Call this before storing `imageId` in a record: only its uploader may attach an image. */
export async function requireAttachableImage(
  context: AppContext,
  userId: string,
  imageId: string,
): Promise<ImageRecord> {
  const image = await context.repositories.images.findImage(imageId);
  if (image?.uploaderId !== userId) {
    throw new AppError('IMAGE_NOT_FOUND', `The user has no uploaded image ${imageId}`);
  }
  return image;
}

/** Deletes the files of released images. Call it after a commit that removed image references. */
export async function purgeReleasedImages({ repositories, imageStore }: AppContext): Promise<void> {
  let imageIds = await repositories.images.listReleasedImageIds(PURGE_BATCH_SIZE);
  while (imageIds.length > 0) {
    const fileNames = imageIds.flatMap(id =>
      IMAGE_VARIANTS.map(variant => getFileName(id, variant)),
    );
    await Promise.all(fileNames.map(fileName => imageStore.deleteFile(fileName)));
    await repositories.images.deleteImages(imageIds);
    imageIds = await repositories.images.listReleasedImageIds(PURGE_BATCH_SIZE);
  }
}

export async function purgeUnusedImages(context: AppContext): Promise<void> {
  const createdBefore = subHours(context.clock.now(), UNATTACHED_IMAGE_LIFETIME_HOURS);
  await context.repositories.images.releaseUnattachedImages(createdBefore);
  await purgeReleasedImages(context);
}
