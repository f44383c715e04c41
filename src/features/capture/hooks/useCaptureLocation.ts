import type { Coordinates } from '@samesky/contract';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit/promise';

import { useAdapters } from '../../../platform/AdaptersContext';
import { showErrorToast } from '../../../shared/components/Toast';
import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import { usePermission } from '../../../shared/hooks/usePermission';
import { useStoredValue } from '../../../shared/hooks/useStoredValue';
import { findCoarsePosition } from '../../../shared/location/findCoarsePosition';
import { usePositionRequest } from '../../location';

const POSITION_REFRESH_INTERVAL_MS = 60_000;
const POSITION_MAX_AGE_MS = 2 * POSITION_REFRESH_INTERVAL_MS;
const CAPTURE_POSITION_TIMEOUT_MS = 1000;

export interface CaptureLocation {
  isEnabled: boolean;
  toggleLocation(): void;
  /** Resolves within a second: to null if the toggle is off or no position is known by then. */
  findPosition(): Promise<Coordinates | null>;
}

/** The "Use my location" toggle. While it is on, the position is read ahead of the shutter. */
export function useCaptureLocation(): CaptureLocation {
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  const { status } = usePermission('location');
  const { mutate: requestPosition } = usePositionRequest();
  const { value: isOptedIn, saveValue } = useStoredValue<boolean>('capturesUseLocation');
  const isVisible = useIsScreenVisible();
  const isEnabled = isOptedIn === true && status === 'granted';

  const positionQuery = queryOptions({
    queryKey: ['capturePosition'],
    queryFn: () => findCoarsePosition(location),
    staleTime: query => (query.state.data ? POSITION_MAX_AGE_MS : 0),
  });
  useQuery({
    ...positionQuery,
    enabled: isEnabled && isVisible,
    refetchInterval: POSITION_REFRESH_INTERVAL_MS,
  });

  return {
    isEnabled,
    toggleLocation() {
      saveValue(!isEnabled).catch(showErrorToast);
      if (!isEnabled) requestPosition();
    },
    async findPosition() {
      if (!isEnabled) return null;
      const fetchPosition = (): Promise<Coordinates | null> =>
        queryClient.fetchQuery(positionQuery);
      return withTimeout(fetchPosition, CAPTURE_POSITION_TIMEOUT_MS).catch(() => null);
    },
  };
}
