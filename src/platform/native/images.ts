import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageAdapter, LocalImage } from '../adapters';

const JPEG_QUALITY = 0.85;

/** The manipulator applies the EXIF orientation when it decodes, and encodes no metadata. */
async function resizeImage(sourceUri: string, maxEdge: number): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > maxEdge) {
    context.resize(image.width >= image.height ? { width: maxEdge } : { height: maxEdge });
    image.release();
    image = await context.renderAsync();
  }

  try {
    const saveOptions = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
    const { uri, width, height } = await image.saveAsync(saveOptions);
    return { uri, width, height };
  } finally {
    // Frees the native bitmaps without waiting for garbage collection.
    image.release();
    context.release();
  }
}

export function createImageAdapter(): ImageAdapter {
  // iOS moves the app's container on every update, so callers persist keys and not URIs.
  const directory = new Directory(Paths.document, 'images');
  const getFile = (key: string): File => new File(directory, `${key}.jpg`);

  return {
    resizeImage,
    async appendImage(form, fieldName, uri) {
      form.append(fieldName, { uri, name: 'image.jpg', type: 'image/jpeg' });
    },
    async storeImage(key, uri) {
      directory.create({ idempotent: true });
      await new File(uri).copy(getFile(key), { overwrite: true });
    },
    async loadStoredImage(key) {
      const file = getFile(key);
      return file.exists ? file.uri : null;
    },
    async deleteStoredImage(key) {
      const file = getFile(key);
      if (file.exists) file.delete();
    },
    async clearStoredImages() {
      if (directory.exists) directory.delete();
    },
  };
}
