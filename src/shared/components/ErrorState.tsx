import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorText, hasErrorCode, isTransientError } from '../api/apiError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  if (error instanceof ApiError && !isTransientError(error)) {
    return (
      <EmptyState icon="visibility-off" title={t('unavailable')} message={getErrorText(error)} />
    );
  }
  return (
    <EmptyState
      icon={hasErrorCode(error, 'NETWORK_ERROR') ? 'cloud-off' : 'error-outline'}
      title={t('loadFailed')}
      message={getErrorText(error)}
    >
      <Button
        label={t('retry')}
        icon="refresh"
        variant="secondary"
        size="medium"
        onPress={onRetry}
      />
    </EmptyState>
  );
}
