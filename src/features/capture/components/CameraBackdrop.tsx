import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { Gradient } from '../../../shared/components/Gradient';
import { gradients } from '../../../shared/theme/tokens';
import type { CameraController } from '../hooks/useCamera';
import { Viewfinder } from './Viewfinder';

interface CameraBackdropProps {
  camera: CameraController;
  frozenPhotoUri: string | null;
}

/** The camera keeps running under a frozen photo, so that it is ready at once after a cancel. */
export function CameraBackdrop({ camera, frozenPhotoUri }: CameraBackdropProps): ReactElement {
  return (
    <>
      <Viewfinder camera={camera} />
      {frozenPhotoUri ? (
        <View className="absolute inset-0">
          <Image
            testID="frozenFrame"
            source={{ uri: frozenPhotoUri }}
            fadeDuration={0}
            accessibilityIgnoresInvertColors
            className="absolute inset-0"
          />
        </View>
      ) : null}
      <View className="pointer-events-none absolute inset-x-0 top-0 h-52">
        <Gradient colors={gradients.background} opacities={[0.95, 0]} />
      </View>
      <View className="pointer-events-none absolute inset-x-0 bottom-0 h-1/2">
        <Gradient colors={gradients.background} opacities={[0, 1]} />
      </View>
    </>
  );
}
