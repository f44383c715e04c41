import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { Screen } from '../../../shared/components/Screen';
import { useImagePicker } from '../../../shared/hooks/useImagePicker';
import { Wordmark } from '../../../shared/illustrations/Wordmark';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { usePane } from '../../../shared/shell/PaneContext';
import { ImageDropTarget } from '../../../shared/shell/shellInput';
import { CameraBackdrop } from '../components/CameraBackdrop';
import { CameraControls } from '../components/CameraControls';
import { CameraFallback } from '../components/CameraFallback';
import { ReadingFailure } from '../components/ReadingFailure';
import { ReadingProgress } from '../components/ReadingProgress';
import { useCamera } from '../hooks/useCamera';
import { useCaptureLocation } from '../hooks/useCaptureLocation';
import { usePhotoReading } from '../hooks/usePhotoReading';

export function CameraScreen(): ReactElement {
  const { t } = useTranslation('capture');
  const navigation = useAppNavigation();
  const { hasTabBar } = usePane();
  const camera = useCamera('back');
  const captureLocation = useCaptureLocation();
  const { frozenPhotoUri, isPending, error, readPhoto, cancelReading } =
    usePhotoReading(captureLocation);
  const pickImage = useImagePicker();

  async function readExistingPhoto(droppedUri?: string): Promise<void> {
    const image = await pickImage(droppedUri);
    if (image) readPhoto(image.uri);
  }

  function openGallery(): void {
    void readExistingPhoto();
  }

  function openRecentCaptures(): void {
    navigation.navigate('RecentCaptures');
  }

  function renderCamera(): ReactElement {
    if (!camera.failure) {
      return (
        <CameraControls
          camera={camera}
          onPhoto={readPhoto}
          onOpenGallery={openGallery}
          onOpenRecentCaptures={openRecentCaptures}
        />
      );
    }
    return (
      <CameraFallback camera={camera} permissionMessage={t('fallback.permissionMessage')}>
        <Button
          label={t('camera.gallery')}
          icon="photo-library"
          size="medium"
          variant={camera.failure === 'unavailable' ? 'primary' : 'secondary'}
          onPress={openGallery}
        />
        <Button
          label={t('recent.title')}
          icon="history"
          size="medium"
          variant="secondary"
          onPress={openRecentCaptures}
        />
      </CameraFallback>
    );
  }

  return (
    <Screen backdrop={<CameraBackdrop camera={camera} frozenPhotoUri={frozenPhotoUri} />}>
      <View className="min-h-14 flex-row items-center justify-between gap-2 px-4 pt-3">
        {/* The navigation rail, which replaces the tab bar, already shows the mark. */}
        <View>{hasTabBar && <Wordmark />}</View>
        {!frozenPhotoUri && (
          <Chip
            role="switch"
            variant={camera.failure ? 'neutral' : 'overlay'}
            label={t('location.toggle')}
            icon={captureLocation.isEnabled ? 'near-me' : 'near-me-disabled'}
            iconTone={captureLocation.isEnabled ? 'live' : 'muted'}
            isChecked={captureLocation.isEnabled}
            onPress={captureLocation.toggleLocation}
          />
        )}
      </View>
      {!frozenPhotoUri && renderCamera()}
      {!isPending && <ImageDropTarget onImage={readExistingPhoto} />}
      {isPending && <ReadingProgress onCancel={cancelReading} />}
      {error && frozenPhotoUri !== null && (
        <ReadingFailure
          error={error}
          onRetry={() => readPhoto(frozenPhotoUri)}
          onDismiss={cancelReading}
        />
      )}
    </Screen>
  );
}
