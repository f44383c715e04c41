import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useJoinQueue } from '../hooks/useSelfieActions';
import { resetSelfieStore } from '../store/selfieStore';
import { SelfieLayout } from './SelfieLayout';

/** `photoUri` is null if the app restarted while it was waiting. */
export function QueueExpiry({ photoUri }: { photoUri: string | null }): ReactElement {
  const { t } = useTranslation(['selfie', 'common']);
  const { isJoining, joinWithSelfie } = useJoinQueue();
  return (
    <SelfieLayout
      actions={
        <>
          {photoUri !== null && (
            <Button
              label={t('retake')}
              variant="secondary"
              isDisabled={isJoining}
              className="flex-1"
              onPress={resetSelfieStore}
            />
          )}
          <Button
            label={t('common:retry')}
            isLoading={isJoining}
            className="flex-1"
            onPress={() => (photoUri ? joinWithSelfie(photoUri) : resetSelfieStore())}
          />
        </>
      }
    >
      <EmptyState
        icon="hourglass-empty"
        title={t('queue.expired')}
        message={t('queue.expiredMessage')}
      />
    </SelfieLayout>
  );
}
