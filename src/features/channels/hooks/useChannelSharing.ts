import { linkPaths, type Channel } from '@samesky/contract';

import { useLinkSharing } from '../../../shared/hooks/useLinkSharing';

/**
 * Returns a function that shares the channel's address, or its invite link if it is private. Null
 * for a follower of a private channel, who has no link that others could open.
 */
export function useChannelSharing({
  id,
  name,
  privacy,
  inviteToken,
}: Channel): (() => void) | null {
  const path =
    privacy === 'private' && inviteToken ? linkPaths.invite(inviteToken) : linkPaths.channel(id);
  const { shareLink } = useLinkSharing(path, name);
  return inviteToken ? shareLink : null;
}
