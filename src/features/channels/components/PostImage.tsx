import type { UploadedImage } from '@samesky/contract';
import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RemoteImage } from '../../../shared/components/RemoteImage';

const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 2.4;

/** Takes its final size before it loads. Portrait and very wide images are cropped. */
export function PostImage({ image }: { image: UploadedImage }): ReactElement {
  const { t } = useTranslation('channels');
  return (
    <RemoteImage
      // Without the key, a recycled list cell shows its previous image until this one has loaded.
      key={image.id}
      url={image.url}
      accessible
      role="img"
      aria-label={t('post.photo')}
      className="w-full rounded-cover bg-control"
      style={{ aspectRatio: clamp(image.width / image.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO) }}
    />
  );
}
