import { clear, createStore, del, get, set } from 'idb-keyval';

import type { ImageAdapter, LocalImage } from '../../src/platform/adapters';
import { encodeJpeg } from './encodeJpeg';

/** The content security policy must allow `blob:` in `connect-src`. */
async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function resizeImage(uri: string, maxEdge: number): Promise<LocalImage> {
  // An image element applies the EXIF orientation, also to its natural dimensions.
  const image = new Image();
  image.src = uri;
  try {
    await image.decode();
  } catch {
    // The server decodes more formats (HEIC) or rejects the file with the cause. The dimensions
    // are unknown until it responds.
    return { uri, width: maxEdge, height: maxEdge };
  }

  const scale = Math.min(1, maxEdge / Math.max(image.naturalWidth, image.naturalHeight));
  const width = Math.max(1, Math.round(image.naturalWidth * scale));
  const height = Math.max(1, Math.round(image.naturalHeight * scale));
  return { uri: URL.createObjectURL(await encodeJpeg(image, width, height)), width, height };
}

export function createImageAdapter(): ImageAdapter {
  const store = createStore('samesky', 'images');
  return {
    resizeImage,
    async appendImage(form, fieldName, uri) {
      form.append(fieldName, await readBlob(uri), 'image.jpg');
    },
    async storeImage(key, uri) {
      await set(key, await readBlob(uri), store);
    },
    async loadStoredImage(key) {
      const blob = await get<Blob>(key, store);
      return blob ? URL.createObjectURL(blob) : null;
    },
    deleteStoredImage: key => del(key, store),
    clearStoredImages: () => clear(store),
  };
}
