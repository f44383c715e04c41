import type { Coordinates } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { usePositionRequest } from '../hooks/usePositionRequest';
import { LocationPreview } from './LocationPreview';

interface LocationFieldProps {
  value: Coordinates | null;
  onChange(value: Coordinates | null): void;
  description: string;
}

/** A form control: a switch that takes the user's coarse position, with a `LocationPreview`. */
export function LocationField({ value, onChange, description }: LocationFieldProps): ReactElement {
  const { t } = useTranslation('location');
  const positionRequest = usePositionRequest();

  function handleToggle(isOn: boolean): void {
    if (isOn) {
      positionRequest.mutate(undefined, { onSuccess: position => onChange(position) });
      return;
    }
    // Resetting discards the result of a pending request.
    positionRequest.reset();
    onChange(null);
  }

  return (
    <Card className="py-1">
      <SwitchRow
        icon="near-me"
        title={t('field.title')}
        description={positionRequest.isPending ? t('field.locating') : description}
        value={value !== null || positionRequest.isPending}
        onChange={handleToggle}
      />
      {value && (
        <View className="px-2 pb-1">
          <LocationPreview coordinates={value} />
        </View>
      )}
    </Card>
  );
}
