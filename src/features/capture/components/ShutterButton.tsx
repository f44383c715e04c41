import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Gradient } from '../../../shared/components/Gradient';
import { gradients } from '../../../shared/theme/tokens';
import type { CameraController } from '../hooks/useCamera';

interface ShutterButtonProps {
  camera: CameraController;
  accessibilityLabel: string;
  onPhoto(photoUri: string): void;
}

export function ShutterButton({
  camera,
  accessibilityLabel,
  onPhoto,
}: ShutterButtonProps): ReactElement {
  const isDisabled = !camera.isReady || camera.isTakingPhoto;

  async function takePhoto(): Promise<void> {
    const photoUri = await camera.takePhoto();
    if (photoUri) onPhoto(photoUri);
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={takePhoto}
      className="h-[84px] w-[84px] rounded-full border-4 border-white p-[5px] active:p-2.5"
    >
      <View className={clsx('flex-1 overflow-hidden rounded-full', isDisabled && 'opacity-50')}>
        <Gradient colors={gradients.accent} />
      </View>
    </Pressable>
  );
}
