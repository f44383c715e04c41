import type { Database } from '../../database/pool';

export interface ImageSize {
  id: string;
  width: number;
  height: number;
}

export interface ImageRecord extends ImageSize {
  uploaderId: string | null;
  isSelfie: boolean;
  createdAt: Date;
}

/** An image is "released" once it has been attached and no record refers to it any more. */
export interface ImageRepository {
  insertImage(image: Omit<ImageRecord, 'isSelfie'>): Promise<void>;
  /** Returns null for a released image. */
  findImage(imageId: string): Promise<ImageRecord | null>;
  markImageAsSelfie(imageId: string): Promise<void>;
  releaseUnattachedImages(createdBefore: Date): Promise<void>;
  listReleasedImageIds(limit: number): Promise<string[]>;
  deleteImages(imageIds: string[]): Promise<void>;
}

/** An SQL expression for the `ImageSize` of the row `images`. */
export const IMAGE_SIZE_JSON = `json_build_object(
  'id', images.id, 'width', images.width, 'height', images.height)`;

export function createImageRepository(database: Database): ImageRepository {
  return {
    async insertImage({ id, uploaderId, width, height, createdAt }) {
      await database.query(
        `INSERT INTO images (id, uploader_id, width, height, created_at)
         VALUES ($1, $2, $3, $4, $5)`,
        [id, uploaderId, width, height, createdAt],
      );
    },

    async findImage(imageId) {
      const { rows } = await database.query<ImageRecord>(
        `SELECT id, uploader_id AS "uploaderId", width, height, is_selfie AS "isSelfie",
           created_at AS "createdAt"
         FROM images WHERE id = $1 AND NOT is_released`,
        [imageId],
      );
      return rows[0] ?? null;
    },

    async markImageAsSelfie(imageId) {
      await database.query('UPDATE images SET is_selfie = true WHERE id = $1', [imageId]);
    },

    async releaseUnattachedImages(createdBefore) {
      await database.query(
        'UPDATE images SET uploader_id = NULL WHERE NOT was_attached AND created_at < $1',
        [createdBefore],
      );
    },

    async listReleasedImageIds(limit) {
      const { rows } = await database.query<{ id: string }>(
        'SELECT id FROM images WHERE is_released LIMIT $1',
        [limit],
      );
      return rows.map(row => row.id);
    },

    async deleteImages(imageIds) {
      await database.query('DELETE FROM images WHERE id = ANY($1)', [imageIds]);
    },
  };
}
