import type { Coordinates, DiscoverChat } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { DistanceRings } from '../../location';
import { ChatMarker, MARKER_SIZE } from './ChatMarker';
import { clusterItems, getMapRadiusKm } from './mapLayout';

/** Keeps a marker on the outer ring inside the map. */
const EDGE_PADDING = MARKER_SIZE / 2 + 4;

export interface ChatMapProps {
  center: Coordinates;
  chats: DiscoverChat[];
  selectedChats: DiscoverChat[];
  onSelect(chats: DiscoverChat[]): void;
}

/** Shows each chat at its true direction and distance from the user, without streets. */
export function DrawnChatMap({
  center,
  chats,
  selectedChats,
  onSelect,
}: ChatMapProps): ReactElement {
  const { t } = useTranslation('discover');
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const radiusKm = getMapRadiusKm(chats);
  const radius = Math.min(width, height) / 2 - EDGE_PADDING;
  const pointsPerKm = radius / radiusKm;
  const clusters = radius > 0 ? clusterItems(center, chats, MARKER_SIZE / pointsPerKm) : [];

  return (
    <View
      testID="drawnMap"
      className="flex-1 items-center justify-center"
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {radius > 0 && <DistanceRings radii={[radius / 3, (radius * 2) / 3, radius]} />}
      <View
        accessible
        role="img"
        aria-label={t('map.you')}
        className="rounded-full bg-primarySurface p-2"
      >
        <View className="h-3.5 w-3.5 rounded-full border-2 border-white bg-outgoing" />
      </View>
      <View aria-hidden className="absolute right-3.5 top-3 items-center">
        <Icon name="navigation" size={16} tone="muted" />
        <Text variant="captionStrong" tone="muted">
          {t('map.north')}
        </Text>
      </View>
      <Text variant="caption" tone="muted" className="absolute bottom-3 left-4">
        {t('map.scale', { radiusKm })}
      </Text>
      {clusters.map(({ items, eastKm, northKm }) => (
        <ChatMarker
          key={items[0].id}
          chats={items}
          x={width / 2 + eastKm * pointsPerKm}
          y={height / 2 - northKm * pointsPerKm}
          isSelected={selectedChats.includes(items[0])}
          onPress={() => onSelect(items)}
        />
      ))}
    </View>
  );
}
