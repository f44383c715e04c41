import type { ImageRepository } from '../../backend/src/modules/images/images.repository';
import { copyRow, type MemoryTables } from './memoryTables';

function isReleased(tables: MemoryTables, image: MemoryTables['images'][number]): boolean {
  const { channels, messages, posts, selfieEntries, users } = tables;
  const isReferenced =
    users.some(user => user.avatarImageId === image.id) ||
    [...channels, ...messages, ...posts, ...selfieEntries].some(row => row.imageId === image.id);
  return !isReferenced && (image.wasAttached || image.uploaderId === null);
}

export function createMemoryImageRepository(tables: MemoryTables): ImageRepository {
  return {
    async insertImage(image) {
      tables.images.push({ ...image, isSelfie: false, wasAttached: false });
    },

    findImage: async imageId =>
      copyRow(tables.images.find(image => image.id === imageId && !isReleased(tables, image))),

    async markImageAsSelfie(imageId) {
      const image = tables.images.find(({ id }) => id === imageId);
      if (image) image.isSelfie = true;
    },

    async releaseUnattachedImages(createdBefore) {
      for (const image of tables.images) {
        if (!image.wasAttached && image.createdAt < createdBefore) image.uploaderId = null;
      }
    },

    listReleasedImageIds: async limit =>
      tables.images
        .filter(image => isReleased(tables, image))
        .slice(0, limit)
        .map(image => image.id),

    async deleteImages(imageIds) {
      tables.images = tables.images.filter(image => !imageIds.includes(image.id));
    },
  };
}
