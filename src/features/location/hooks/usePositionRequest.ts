import type { Coordinates } from '@samesky/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../platform/AdaptersContext';
import { requestConfirmation } from '../../../shared/components/Dialog';
import { showToast } from '../../../shared/components/Toast';
import { usePermission } from '../../../shared/hooks/usePermission';
import { findCoarsePosition } from '../../../shared/location/findCoarsePosition';
import { POSITION_QUERY_KEY } from './usePosition';

/** Asks for permission and reads the position. Before it yields null, it tells the user why. */
export function usePositionRequest(): UseMutationResult<Coordinates | null, Error, void> {
  const { t } = useTranslation('location');
  const { links, location } = useAdapters();
  const { requestPermission } = usePermission('location');
  const queryClient = useQueryClient();

  async function offerSettings(): Promise<void> {
    if (!links.openSettings) {
      showToast(t('blocked.inBrowser'), 'error');
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('blocked.title'),
      message: t('blocked.message'),
      confirmLabel: t('blocked.openSettings'),
    });
    if (isConfirmed) await links.openSettings();
  }

  return useMutation({
    async mutationFn() {
      const status = await requestPermission();
      if (status !== 'granted') {
        if (status === 'blocked') await offerSettings();
        else showToast(t('denied'), 'error');
        return null;
      }

      const position = await findCoarsePosition(location);
      if (position) queryClient.setQueryData(POSITION_QUERY_KEY, position);
      else showToast(t('unavailable'), 'error');
      return position;
    },
  });
}
