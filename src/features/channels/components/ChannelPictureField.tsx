import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorText } from '../../../shared/api/apiError';
import { Button } from '../../../shared/components/Button';
import { ChannelCover } from '../../../shared/components/Cover';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';

interface ChannelPictureFieldProps {
  imageUrl: string | null;
  /** Selects the cover that stands in for a missing picture. */
  tag: string | null;
  isUploading: boolean;
  uploadError: Error | null;
  onPick(): void;
  onRemove(): void;
}

export function ChannelPictureField({
  imageUrl,
  tag,
  isUploading,
  uploadError,
  onPick,
  onRemove,
}: ChannelPictureFieldProps): ReactElement {
  const { t } = useTranslation('channels');
  return (
    <View className="items-center gap-2">
      <ChannelCover channel={{ imageUrl, tag }} size={88} />
      <View className="flex-row items-center gap-1">
        <Button
          label={t(imageUrl ? 'editor.changePicture' : 'editor.addPicture')}
          icon="add-photo-alternate"
          variant="secondary"
          size="small"
          isLoading={isUploading}
          onPress={onPick}
        />
        {imageUrl !== null && (
          <IconButton
            icon="delete-outline"
            tone="muted"
            accessibilityLabel={t('editor.removePicture')}
            isDisabled={isUploading}
            onPress={onRemove}
          />
        )}
      </View>
      {uploadError && (
        <Text role="alert" variant="meta" tone="danger" className="text-center">
          {getErrorText(uploadError)}
        </Text>
      )}
    </View>
  );
}
