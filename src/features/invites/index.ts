// Scaffold: the agreed exports of this feature. Replace each with a re-export of its implementation.
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

export interface InviteTarget {
  kind: 'chat' | 'channel';
  id: string;
}
/** The link with copy, share, QR code and (if canRegenerate) regenerate. */
export function InviteLinkCard(_props: {
  target: InviteTarget;
  name: string;
  inviteToken: string;
  canRegenerate: boolean;
}): null {
  return null;
}
/** The returned function asks whether to regenerate the link, after a removal from a private chat or channel. */
export function useOfferNewInviteLink(_target: InviteTarget): () => Promise<void> {
  return async () => {};
}
export function InviteScreen(): null {
  return null;
}
