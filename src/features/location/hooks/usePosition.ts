import type { Coordinates } from '@samesky/contract';
import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '../../../platform/AdaptersContext';
import { usePermission } from '../../../shared/hooks/usePermission';
import { findCoarsePosition } from '../../../shared/location/findCoarsePosition';

export const POSITION_QUERY_KEY = ['position'];

interface PositionState {
  /** Undefined until the permission has been read. Null without permission or a position. */
  position: Coordinates | null | undefined;
  isLocating: boolean;
  refreshPosition(): void;
}

/** The last known coarse position, which survives a restart. Never asks for permission. */
export function usePosition(): PositionState {
  const { location } = useAdapters();
  const { status } = usePermission('location');
  const isGranted = status === 'granted';
  const { data, isFetching, refetch } = useQuery({
    queryKey: POSITION_QUERY_KEY,
    async queryFn() {
      const position = await findCoarsePosition(location);
      // A failed query keeps its previous data.
      if (!position) throw new Error('findCoarsePosition returned no position');
      return position;
    },
    enabled: isGranted,
    meta: { offlineCache: 'essential' },
  });
  const permittedPosition = isGranted && data ? data : null;

  return {
    position: status === undefined ? undefined : permittedPosition,
    isLocating: isFetching,
    refreshPosition() {
      if (isGranted) void refetch();
    },
  };
}
