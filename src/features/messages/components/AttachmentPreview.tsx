import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import type { LocalImage } from '../../../platform/adapters';
import { IconButton } from '../../../shared/components/IconButton';
import { RowText } from '../../../shared/components/RowText';

interface AttachmentPreviewProps {
  image: LocalImage;
  onRemove(): void;
}

export function AttachmentPreview({ image, onRemove }: AttachmentPreviewProps): ReactElement {
  const { t } = useTranslation('messages');
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-card p-2">
      <Image
        source={{ uri: image.uri }}
        accessibilityIgnoresInvertColors
        className="h-14 w-14 rounded-xl"
      />
      <RowText title={t('composer.photoAttached')} description={t('composer.captionHint')} />
      <IconButton
        icon="close"
        tone="muted"
        accessibilityLabel={t('composer.removePhoto')}
        onPress={onRemove}
      />
    </View>
  );
}
