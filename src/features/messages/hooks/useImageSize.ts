import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Image, type ImageSize } from 'react-native';

import { useAdapters } from '../../../platform/AdaptersContext';

/** Downloads the image at `url`, an image URL from the API, and returns its size in pixels. */
export function useImageSize(url: string): UseQueryResult<ImageSize> {
  const { serverUrl } = useAdapters();
  return useQuery({
    queryKey: ['imageSize', url],
    // react-native-web implements only the callback form of `getSize`.
    queryFn: () =>
      new Promise<ImageSize>((resolve, reject) => {
        Image.getSize(
          serverUrl + url,
          (width, height) => resolve({ width, height }),
          () => reject(new Error('Image.getSize could not load the image')),
        );
      }),
    staleTime: 'static',
    gcTime: 0,
  });
}
