import type { Follower } from '@samesky/contract';

import { toPublicUser } from '../accounts/accounts.responses';
import type { FollowerView } from './follows.repository';

export function toFollower({ channelId, userId, user, createdAt }: FollowerView): Follower {
  return { channelId, userId, user: toPublicUser(user), createdAt: createdAt.toISOString() };
}
