import type { UploadedImage } from '@samesky/contract';
import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';

import type { LocalImage } from '../../../platform/adapters';
import { Icon } from '../../../shared/components/Icon';
import { RemoteImage } from '../../../shared/components/RemoteImage';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/theme/tokens';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2.2;

interface MessageImageProps {
  image: UploadedImage | LocalImage;
  /** From 0 to 1, while the image uploads. */
  uploadProgress?: number;
}

function UploadProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation('messages');
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={t('status.uploading')}
      aria-valuenow={percent}
      className="absolute inset-0 items-center justify-center gap-1 bg-scrim"
    >
      <ActivityIndicator aria-hidden color={colors.text} />
      <Text variant="metaStrong">{t('status.uploadPercent', { percent })}</Text>
    </View>
  );
}

/** Takes its final size before the file loads, so that the list does not move. */
export function MessageImage({ image, uploadProgress }: MessageImageProps): ReactElement {
  const { t } = useTranslation('messages');
  const aspectRatio = clamp(image.width / image.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  return (
    <View className="w-full overflow-hidden rounded-[14px] bg-card" style={{ aspectRatio }}>
      <View
        collapsable={false}
        role="img"
        aria-label={t('photo')}
        className="flex-1 items-center justify-center"
      >
        <Icon name="image" size={32} tone="pressed" />
        {/* The keys keep a recycled row from showing its previous photo. */}
        {'uri' in image ? (
          <Image
            key={image.uri}
            source={{ uri: image.uri }}
            accessibilityIgnoresInvertColors
            className="absolute inset-0"
          />
        ) : (
          <RemoteImage key={image.id} url={image.thumbnailUrl} className="absolute inset-0" />
        )}
      </View>
      {uploadProgress !== undefined && <UploadProgress fraction={uploadProgress} />}
    </View>
  );
}
