import type { DeviceSession } from '@samesky/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { cursorPagination, flattenPages } from '../../../shared/api/pagination';
import { showToast } from '../../../shared/components/Toast';
import { useHttp } from '../../../shared/session/AccountContext';
import { fetchSessions, revokeSession } from '../services/sessionService';

const SESSIONS_KEY = ['sessions'];

export function useSessions(): UseInfiniteQueryResult<DeviceSession[]> {
  const http = useHttp();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: SESSIONS_KEY,
    queryFn: ({ pageParam }) => fetchSessions(http, pageParam),
    select: flattenPages<DeviceSession>,
    staleTime: 0,
  });
}

export function useSessionRevocation(
  sessionId: string,
  deviceName: string,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('profile');
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => revokeSession(http, sessionId),
    onSuccess: () => showToast(t('devices.done', { deviceName })),
    onSettled: () => queryClient.invalidateQueries({ queryKey: SESSIONS_KEY }),
  });
}
