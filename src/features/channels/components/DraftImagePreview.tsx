import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { useAdapters } from '../../../platform/AdaptersContext';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { RemoteImage } from '../../../shared/components/RemoteImage';
import { Text } from '../../../shared/components/Text';
import type { DraftImage } from '../services/postDraft';

function StoredImage({ imageKey }: { imageKey: string }): ReactElement | null {
  const { images } = useAdapters();
  const { data: uri } = useQuery({
    queryKey: ['postDraftImage', imageKey],
    queryFn: () => images.loadStoredImage(imageKey),
    staleTime: 'static',
    gcTime: 0,
  });
  return uri ? (
    <Image source={{ uri }} accessibilityIgnoresInvertColors className="flex-1" />
  ) : null;
}

function UploadProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation('channels');
  const percent = Math.round(fraction * 100);
  const label = t('postEditor.uploading', { percent });
  return (
    <View accessible role="progressbar" aria-label={label} className="flex-1 gap-2 pr-3">
      <Text variant="metaStrong">{label}</Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-control">
        <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

interface DraftImagePreviewProps {
  image: DraftImage;
  /** From 0 to 1 while the image uploads, otherwise null. */
  uploadFraction: number | null;
  canRemove: boolean;
  onRemove(): void;
}

export function DraftImagePreview({
  image,
  uploadFraction,
  canRemove,
  onRemove,
}: DraftImagePreviewProps): ReactElement {
  const { t } = useTranslation('channels');
  return (
    <Card className="flex-row items-center gap-3 p-2">
      <View className="h-12 w-16 overflow-hidden rounded-xl bg-control">
        {image.kind === 'local' ? (
          <StoredImage imageKey={image.key} />
        ) : (
          <RemoteImage url={image.thumbnailUrl} className="flex-1" />
        )}
      </View>
      {uploadFraction === null ? (
        <>
          <Text variant="metaStrong" className="flex-1">
            {t('postEditor.attachedPhoto')}
          </Text>
          <IconButton
            icon="close"
            tone="muted"
            accessibilityLabel={t('postEditor.removePhoto')}
            isDisabled={!canRemove}
            onPress={onRemove}
          />
        </>
      ) : (
        <UploadProgress fraction={uploadFraction} />
      )}
    </Card>
  );
}
