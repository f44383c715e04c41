import type { Coordinates } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../../platform/AdaptersContext';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { DistanceRings } from './DistanceRings';

const MAP_RADIUS_KM = 2;
const RING_RADII = [36, 72, 112, 156];

/** A view-only map card, with a drawing where no map is available. */
export function LocationPreview({ coordinates }: { coordinates: Coordinates }): ReactElement {
  const { t } = useTranslation('location');
  const { MapView } = useAdapters().map;
  const { lat, lng } = coordinates;
  const positionText = t('preview.position', {
    latitude: t(lat < 0 ? 'preview.south' : 'preview.north', { degrees: Math.abs(lat).toFixed(2) }),
    longitude: t(lng < 0 ? 'preview.west' : 'preview.east', { degrees: Math.abs(lng).toFixed(2) }),
  });

  return (
    <Card accessible>
      <View aria-hidden className="h-28 items-center justify-center overflow-hidden">
        {MapView ? (
          <MapView
            center={coordinates}
            radiusKm={MAP_RADIUS_KM}
            markers={[{ id: 'area', title: t('preview.title'), lat, lng }]}
            isInteractive={false}
          />
        ) : (
          <>
            <DistanceRings radii={RING_RADII} />
            <View className="h-10 w-10 items-center justify-center rounded-full bg-primary">
              <Icon name="place" tone="onPrimary" />
            </View>
          </>
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 px-4 py-3">
        <Text variant="metaStrong">{t('preview.title')}</Text>
        <Text variant="meta" tone="muted">
          {positionText}
        </Text>
      </View>
    </Card>
  );
}
