import type { ReactElement } from 'react';
import { Image, type ImageProps } from 'react-native';

import { useAdapters } from '../../platform/AdaptersContext';

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  /** An image URL from the API, relative to the server's origin. */
  url: string;
}

export function RemoteImage({ url, ...imageProps }: RemoteImageProps): ReactElement {
  const { serverUrl } = useAdapters();
  return (
    <Image source={{ uri: serverUrl + url }} accessibilityIgnoresInvertColors {...imageProps} />
  );
}
