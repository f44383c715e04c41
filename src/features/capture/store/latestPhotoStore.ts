import { useEffect } from 'react';
import { create } from 'zustand';

interface LatestPhoto {
  captureId: string;
  uri: string;
}

const useLatestPhotoStore = create<{ photo: LatestPhoto | null }>(() => ({ photo: null }));

/** Passes a photo to the Suggestions screen. A route parameter would put it in the page's URL. */
export function setLatestPhoto(photo: LatestPhoto): void {
  useLatestPhotoStore.setState({ photo });
}

/** Null unless the capture was just taken. The photo is discarded when the caller unmounts. */
export function useLatestPhotoUri(captureId: string): string | null {
  const uri = useLatestPhotoStore(({ photo }) =>
    photo?.captureId === captureId ? photo.uri : null,
  );
  useEffect(() => {
    if (uri) return () => useLatestPhotoStore.setState({ photo: null });
  }, [uri]);
  return uri;
}
