import type { PublicUser, User } from '@samesky/contract';

import { getThumbnailUrl } from '../images/images.responses';
import type { PublicUserRecord, UserRecord } from './accounts.repository';

export function toPublicUser({ id, username, avatarImageId }: PublicUserRecord): PublicUser {
  return { id, username, avatarUrl: avatarImageId && getThumbnailUrl(avatarImageId) };
}

export function toUser(user: UserRecord): User {
  return {
    ...toPublicUser(user),
    email: user.email,
    emailVerified: user.email !== null,
    profileShared: user.profileShared,
    adultConfirmed: user.adultConfirmed,
    createdAt: user.createdAt.toISOString(),
  };
}
