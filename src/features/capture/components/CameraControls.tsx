import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { FlashMode } from '../../../platform/adapters';
import { Chip } from '../../../shared/components/Chip';
import type { IconName } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { useTabBarClearance } from '../../../shared/navigation/insets';
import { colors } from '../../../shared/theme/tokens';
import type { CameraController } from '../hooks/useCamera';
import { ShutterButton } from './ShutterButton';

const FLASH_ICONS: Record<FlashMode, IconName> = {
  off: 'flash-off',
  auto: 'flash-auto',
  on: 'flash-on',
};

const FRAME_CORNERS_PATH =
  'M2 46V30A28 28 0 0 1 30 2h16M234 2h16a28 28 0 0 1 28 28v16' +
  'M278 254v16a28 28 0 0 1-28 28h-16M46 298H30a28 28 0 0 1-28-28v-16';

function FramingGuide(): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-x-[72px] inset-y-4 justify-center">
      <View className="max-h-[300px] flex-1">
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 280 300">
          <Path
            d={FRAME_CORNERS_PATH}
            fill="none"
            stroke={colors.white}
            strokeOpacity={0.8}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

/** Shows only the settings that the camera supports. */
function CameraSettings({ camera }: { camera: CameraController }): ReactElement {
  const { t } = useTranslation('capture');
  const { capabilities, flashMode, zoomFactor } = camera;
  return (
    <View pointerEvents="box-none" className="items-end gap-3 px-4 pt-2">
      {capabilities.hasFlash && (
        <IconButton
          variant="overlay"
          icon={FLASH_ICONS[flashMode]}
          accessibilityLabel={t(`camera.flash.${flashMode}`)}
          onPress={camera.cycleFlashMode}
        />
      )}
      {capabilities.canFlip && (
        <IconButton
          variant="overlay"
          icon="cameraswitch"
          accessibilityLabel={t('camera.flip')}
          onPress={camera.flipCamera}
        />
      )}
      {capabilities.maxZoom > 1 && (
        <Chip
          variant="overlay"
          label={t('camera.zoomFactor', { factor: zoomFactor })}
          accessibilityLabel={t('camera.zoom', { factor: zoomFactor })}
          onPress={() => camera.setZoom(zoomFactor === 1 ? 2 : 1)}
        />
      )}
    </View>
  );
}

interface CameraControlsProps {
  camera: CameraController;
  onPhoto(photoUri: string): void;
  onOpenGallery(): void;
  onOpenRecentCaptures(): void;
}

/** Lies over the viewfinder, and lets touches outside its buttons through to it. */
export function CameraControls({
  camera,
  onPhoto,
  onOpenGallery,
  onOpenRecentCaptures,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation('capture');
  const paddingBottom = useTabBarClearance();
  return (
    <View pointerEvents="box-none" className="flex-1" style={{ paddingBottom }}>
      <View pointerEvents="box-none" className="flex-1">
        <FramingGuide />
        <CameraSettings camera={camera} />
      </View>
      <View className="pointer-events-none items-center px-5">
        <Chip variant="overlay" label={t('camera.prompt')} />
      </View>
      <View className="w-full max-w-md flex-row items-center justify-evenly self-center py-3">
        <IconButton
          variant="overlay"
          icon="photo-library"
          accessibilityLabel={t('camera.gallery')}
          onPress={onOpenGallery}
        />
        <ShutterButton
          camera={camera}
          accessibilityLabel={t('camera.takePhoto')}
          onPhoto={onPhoto}
        />
        <IconButton
          variant="overlay"
          icon="history"
          accessibilityLabel={t('recent.title')}
          onPress={onOpenRecentCaptures}
        />
      </View>
    </View>
  );
}
