import { DISCOVER_RADIUS_KM, type Coordinates } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { EmptySectionCard } from './EmptySectionCard';

/** Offers to create the first chat near `position`, or the first chat of all. */
export function NoChatsCard({ position }: { position: Coordinates | null }): ReactElement {
  const { t } = useTranslation('discover');
  const navigation = useAppNavigation();
  const editorParams = position ? { lat: String(position.lat), lng: String(position.lng) } : {};

  return (
    <EmptySectionCard
      title={position ? t('noneNearby.title', { radiusKm: DISCOVER_RADIUS_KM }) : t('empty.title')}
      message={t(position ? 'noneNearby.message' : 'empty.message')}
      createLabel={t('createChat')}
      onCreate={() => navigation.navigate('ChatEditor', editorParams)}
    />
  );
}
