import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { usePosition, usePositionRequest } from '../../location';

export function LocationButton({ size }: { size: 'small' | 'medium' }): ReactElement {
  const { t } = useTranslation('discover');
  const { isLocating } = usePosition();
  const positionRequest = usePositionRequest();

  return (
    <Button
      size={size}
      label={t(size === 'small' ? 'locationPrompt.action' : 'locationPrompt.actionLabel')}
      accessibilityLabel={t('locationPrompt.actionLabel')}
      isLoading={isLocating || positionRequest.isPending}
      onPress={positionRequest.mutate}
    />
  );
}
