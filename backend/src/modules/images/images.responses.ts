import type { UploadedImage } from '@samesky/contract';

import type { ImageSize } from './images.repository';

export function getImageUrl(imageId: string): string {
  return `/api/images/${imageId}/full.jpg`;
}

export function getThumbnailUrl(imageId: string): string {
  return `/api/images/${imageId}/thumbnail.jpg`;
}

export function toUploadedImage({ id, width, height }: ImageSize): UploadedImage {
  return { id, url: getImageUrl(id), thumbnailUrl: getThumbnailUrl(id), width, height };
}
