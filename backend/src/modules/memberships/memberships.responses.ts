import type { Membership } from '@samesky/contract';

import { toPublicUser } from '../accounts/accounts.responses';
import type { MemberRecord } from './memberships.repository';

export function toMembership({ chatId, userId, user, role, joinedAt }: MemberRecord): Membership {
  return { chatId, userId, user: toPublicUser(user), role, joinedAt: joinedAt.toISOString() };
}
