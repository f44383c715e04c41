import { compact } from 'es-toolkit/array';
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { NARROW_SCREEN_WIDTH } from '../../../shared/theme/tokens';

const COVER_SIZE = 52;
const NARROW_COVER_SIZE = 40;

interface ListingRowProps {
  listing: { name: string; distanceKm: number | null; isJoined: boolean };
  renderCover(size: number): ReactNode;
  /** The member or follower count. */
  countText: string;
  footer: ReactNode;
  joinAction: 'join' | 'follow';
  isJoining: boolean;
  onJoin(): void;
  onOpen(): void;
}

function formatDistance(t: TFunction<'discover'>, distanceKm: number): string {
  if (distanceKm < 1) return t('row.underOneKm');
  return t('row.distance', { distanceKm: Math.round(distanceKm) });
}

/** The card of a public chat or channel. */
export function ListingRow({
  listing: { name, distanceKm, isJoined },
  renderCover,
  countText,
  footer,
  joinAction,
  isJoining,
  onJoin,
  onOpen,
}: ListingRowProps): ReactElement {
  const { t } = useTranslation('discover');
  const { width } = useWindowDimensions();
  const distance = distanceKm === null ? null : formatDistance(t, distanceKm);
  const action = isJoined ? 'open' : joinAction;

  return (
    <ListRow
      variant="card"
      leading={renderCover(width < NARROW_SCREEN_WIDTH ? NARROW_COVER_SIZE : COVER_SIZE)}
      title={name}
      subtitle={compact([countText, distance]).join(' · ')}
      footer={footer}
      onPress={onOpen}
      trailing={
        <Button
          size="small"
          variant={isJoined ? 'secondary' : 'primary'}
          label={t(`row.${action}`)}
          accessibilityLabel={t(`row.${action}Label`, { name })}
          isLoading={isJoining}
          onPress={isJoined ? onOpen : onJoin}
        />
      }
    />
  );
}
