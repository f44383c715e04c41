import type { JoinRequest, Privacy } from '@samesky/contract';

import { AppError } from '../../appError';

/** A chat or a channel. */
interface InviteTarget {
  id: string;
  privacy: Privacy;
  inviteToken: string | null;
}

/** `isManager` is true for an admin of the chat or the owner of the channel. */
export function getVisibleInviteToken(target: InviteTarget, isManager: boolean): string | null {
  return target.privacy === 'public' || isManager ? target.inviteToken : null;
}

export function findInviteRefusal(target: InviteTarget, request: JoinRequest): AppError | null {
  if (target.privacy === 'public' || request.inviteToken === target.inviteToken) return null;
  return new AppError('INVALID_INVITE', `inviteToken is missing or stale for ${target.id}`);
}

/** Such a change needs a new invite token, because anyone could read the public one. */
export function isTurningPrivate(target: InviteTarget, changes: { privacy?: Privacy }): boolean {
  return target.privacy === 'public' && changes.privacy === 'private';
}
