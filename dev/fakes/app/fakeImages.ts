import sharp from 'sharp';

import type { ImageAdapter } from '../../../src/platform/adapters';

export interface FakeImageAdapter extends ImageAdapter {
  storedImages: Map<string, string>;
}

// The fake adapters represent a local file as a data URI.

function toDataUri(file: Buffer): string {
  return `data:image/jpeg;base64,${file.toString('base64')}`;
}

function readDataUri(uri: string): Buffer<ArrayBuffer> {
  return Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64');
}

export async function createFakePhoto(width = 64, height = 48): Promise<string> {
  const canvas = sharp({ create: { width, height, channels: 3, background: '#ff8a5c' } });
  return toDataUri(await canvas.jpeg().toBuffer());
}

export function createFakeImageAdapter(): FakeImageAdapter {
  const storedImages = new Map<string, string>();
  return {
    storedImages,
    async resizeImage(uri, maxEdge) {
      const { data, info } = await sharp(readDataUri(uri))
        .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
        .jpeg()
        .toBuffer({ resolveWithObject: true });
      return { uri: toDataUri(data), width: info.width, height: info.height };
    },
    async appendImage(form, fieldName, uri) {
      form.append(fieldName, new File([readDataUri(uri)], 'photo.jpg', { type: 'image/jpeg' }));
    },
    async storeImage(key, uri) {
      storedImages.set(key, uri);
    },
    loadStoredImage: async key => storedImages.get(key) ?? null,
    async deleteStoredImage(key) {
      storedImages.delete(key);
    },
    clearStoredImages: async () => storedImages.clear(),
  };
}
