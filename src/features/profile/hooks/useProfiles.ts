import { useIsFocused } from '@react-navigation/native';
import type { Profile, Relationship } from '@samesky/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '../../../shared/api/queryKeys';
import { useHttp } from '../../../shared/session/AccountContext';
import { fetchOwnProfile, fetchRelationship, fetchSharedProfile } from '../services/profileService';

/** The tab stays mounted, so it refetches each time it gains focus. */
export function useOwnProfile(): UseQueryResult<Profile> {
  const http = useHttp();
  return useQuery({
    queryKey: [...queryKeys.profiles(), 'own'],
    queryFn: () => fetchOwnProfile(http),
    enabled: useIsFocused(),
    staleTime: 0,
    meta: { offlineCache: 'essential' },
  });
}

/** Not kept after its screen closes, because the owner can stop sharing at any time. */
export function useSharedProfile(username: string): UseQueryResult<Profile> {
  const http = useHttp();
  return useQuery({
    queryKey: [...queryKeys.profiles(), 'shared', username],
    queryFn: () => fetchSharedProfile(http, username),
    gcTime: 0,
  });
}

export function useRelationship(userId: string): Relationship | undefined {
  const http = useHttp();
  return useQuery({
    queryKey: ['relationship', userId],
    queryFn: () => fetchRelationship(http, userId),
    gcTime: 0,
  }).data;
}
