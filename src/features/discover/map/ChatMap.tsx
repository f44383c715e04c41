import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../platform/AdaptersContext';
import { DrawnChatMap, type ChatMapProps } from './DrawnChatMap';
import { clusterItems, getMapRadiusKm } from './mapLayout';

/** Fills its parent with the platform's map, or with a drawing where there is none. */
export function ChatMap(props: ChatMapProps): ReactElement {
  const { t } = useTranslation('discover');
  const { MapView } = useAdapters().map;
  if (!MapView) return <DrawnChatMap {...props} />;

  const { center, chats, onSelect } = props;
  // Zooming separates all markers except those at the same position.
  const markers = clusterItems(center, chats, 0).map(({ lat, lng, items }) => ({
    id: items[0].id,
    title: t('map.marker', { name: items[0].name, count: items.length - 1 }),
    lat,
    lng,
    items,
  }));

  return (
    <MapView
      center={center}
      radiusKm={getMapRadiusKm(chats)}
      markers={markers}
      isInteractive
      onMarkerPress={markerId => onSelect(markers.find(({ id }) => id === markerId)?.items ?? [])}
    />
  );
}
