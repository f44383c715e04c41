import type { InvitePreview } from '@samesky/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useHttp } from '../../../shared/session/AccountContext';
import { fetchInvitePreview } from '../services/inviteService';

/** Not cached, so that a link that has stopped working never shows a preview. */
export function useInvitePreview(inviteToken: string): UseQueryResult<InvitePreview> {
  const http = useHttp();
  return useQuery({
    queryKey: ['invitePreview', inviteToken],
    queryFn: () => fetchInvitePreview(http, inviteToken),
    gcTime: 0,
  });
}
