import { launchImageLibrary } from 'react-native-image-picker';

import type { GalleryAdapter } from '../adapters';

/** The system photo picker needs no permission. */
async function pickImage(): Promise<string | null> {
  const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
  if (response.didCancel) return null;

  const uri = response.assets?.[0]?.uri;
  if (!uri) {
    const cause = response.errorMessage ?? response.errorCode ?? 'no asset in the response';
    throw new Error(`launchImageLibrary failed: ${cause}`);
  }
  return uri;
}

export function createGalleryAdapter(): GalleryAdapter {
  return { pickImage };
}
