import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraFallback, ShutterButton, useCamera, Viewfinder } from '../../capture';
import { SelfieFrame } from './SelfieFrame';

/** It offers no gallery, so that a selfie shows the person who is there now. */
export function SelfieCamera({ onPhoto }: { onPhoto(photoUri: string): void }): ReactElement {
  const { t } = useTranslation('selfie');
  const camera = useCamera('front');
  if (camera.failure) {
    return <CameraFallback camera={camera} permissionMessage={t('camera.permissionMessage')} />;
  }
  return (
    <SelfieFrame picture={<Viewfinder camera={camera} />}>
      <ShutterButton
        camera={camera}
        accessibilityLabel={t('camera.takeSelfie')}
        onPhoto={onPhoto}
      />
    </SelfieFrame>
  );
}
