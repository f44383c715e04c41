import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useAdapters } from '../../../platform/AdaptersContext';
import { useSocketEvent } from '../../../shared/api/useSocketEvent';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { resetSelfieStore, useSelfieStore } from '../store/selfieStore';
import { getCachedStatus, setCachedStatus, useSelfieStatus } from './useSelfieStatus';

/**
 * Opens a match that this device awaits or finds at launch, but not one that the user starts on
 * another device. It follows the status, not the event, so the refetch after a reconnect recovers a
 * missed match.
 */
function useMatchNavigation(): void {
  const { haptics } = useAdapters();
  const navigation = useAppNavigation();
  const { data: status } = useSelfieStatus();
  const isAwaitingMatch = useSelfieStore(state => state.isAwaitingMatch);
  const isFirstStatusRef = useRef(true);

  useEffect(() => {
    if (status?.kind === 'waiting') useSelfieStore.setState({ isAwaitingMatch: true });
  }, [status?.kind]);

  useEffect(() => {
    if (!status) return;
    if (status.kind === 'matched' && (isAwaitingMatch || isFirstStatusRef.current)) {
      useSelfieStore.setState({ isAwaitingMatch: false });
      haptics.playEffect('success');
      navigation.navigate('SelfieRoom', { chatId: status.match.chatId });
    }
    isFirstStatusRef.current = false;
  }, [haptics, isAwaitingMatch, navigation, status]);
}

/** Runs for as long as an account is signed in. */
export function useSelfieEvents(): void {
  const queryClient = useQueryClient();
  useMatchNavigation();
  useEffect(() => resetSelfieStore, []);

  useSocketEvent('selfie.matched', match =>
    setCachedStatus(queryClient, { kind: 'matched', match }),
  );
  useSocketEvent('selfie.expired', () => setCachedStatus(queryClient, { kind: 'idle' }));
  useSocketEvent('selfie.ended', ({ chatId }) => {
    const status = getCachedStatus(queryClient);
    if (status?.kind === 'matched' && status.match.chatId === chatId) {
      setCachedStatus(queryClient, { kind: 'idle' });
    }
  });
}
