import { compact } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { formatDistance } from '../formatDistance';

interface ListingRowProps {
  listing: { name: string; distanceKm: number | null; isJoined: boolean };
  cover: ReactNode;
  /** Shown before the distance. */
  details: string[];
  footer: ReactNode;
  joinAction: 'join' | 'follow';
  isJoining: boolean;
  onJoin(): void;
  onOpen(): void;
}

/** The card of a public chat or channel. */
export function ListingRow({
  listing: { name, distanceKm, isJoined },
  cover,
  details,
  footer,
  joinAction,
  isJoining,
  onJoin,
  onOpen,
}: ListingRowProps): ReactElement {
  const { t } = useTranslation('discover');
  const distance = distanceKm === null ? null : formatDistance(t, distanceKm);
  const action = isJoined ? 'open' : joinAction;

  return (
    <ListRow
      variant="card"
      leading={cover}
      title={name}
      subtitle={compact([...details, distance]).join(' · ')}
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
