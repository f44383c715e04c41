import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useAdapters } from '../../../platform/AdaptersContext';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Text } from '../../../shared/components/Text';
import { showErrorToast } from '../../../shared/components/Toast';
import { useTabBarClearance } from '../../../shared/navigation/insets';
import type { CameraController } from '../hooks/useCamera';

function PermissionActions({ camera }: { camera: CameraController }): ReactElement {
  const { t } = useTranslation('capture');
  const { openSettings } = useAdapters().links;
  const canRequest = camera.failure === 'denied';
  return (
    <>
      {canRequest && (
        <Button label={t('fallback.allow')} size="medium" onPress={camera.retryAccess} />
      )}
      {openSettings ? (
        <Button
          label={t('fallback.openSettings')}
          icon="settings"
          size="medium"
          variant={canRequest ? 'secondary' : 'primary'}
          onPress={() => openSettings().catch(showErrorToast)}
        />
      ) : (
        <Text variant="metaStrong" className="mb-1 max-w-64 text-center">
          {t('fallback.browserHint')}
        </Text>
      )}
    </>
  );
}

interface CameraFallbackProps {
  camera: CameraController;
  /** Explains what the screen needs the camera for. */
  permissionMessage: string;
  /** Further buttons. */
  children?: ReactNode;
}

/** What a tab shows in place of the preview while `camera.failure` is set. */
export function CameraFallback({
  camera,
  permissionMessage,
  children,
}: CameraFallbackProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const paddingBottom = useTabBarClearance();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
      {camera.failure === 'unavailable' ? (
        <EmptyState
          icon="no-photography"
          title={t('fallback.unavailableTitle')}
          message={t('fallback.unavailableMessage')}
        >
          {children}
          <Button
            label={t('common:retry')}
            icon="refresh"
            size="medium"
            variant="secondary"
            onPress={camera.retryAccess}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon="photo-camera"
          title={t('fallback.permissionTitle')}
          message={permissionMessage}
        >
          <PermissionActions camera={camera} />
          {children}
        </EmptyState>
      )}
    </ScrollView>
  );
}
