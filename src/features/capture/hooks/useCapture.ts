import type { Capture, Suggestion } from '@samesky/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useHttp } from '../../../shared/session/AccountContext';
import { fetchCapture, fetchSuggestions } from '../services/captureService';
import { captureKeys } from './captureKeys';

export function useCapture(captureId: string): UseQueryResult<Capture> {
  const http = useHttp();
  return useQuery({
    queryKey: captureKeys.capture(captureId),
    queryFn: () => fetchCapture(http, captureId),
  });
}

export function useSuggestions(captureId: string): UseQueryResult<Suggestion[]> {
  const http = useHttp();
  return useQuery({
    queryKey: captureKeys.suggestions(captureId),
    queryFn: () => fetchSuggestions(http, captureId),
    staleTime: 0,
  });
}
