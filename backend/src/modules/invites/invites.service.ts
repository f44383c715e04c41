import type { InvitePreview } from '@samesky/contract';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { toChannelInvitePreview, toChatInvitePreview } from './invites.responses';

/** `userId` is null for a request without a session. */
export async function getInvitePreview(
  { repositories }: AppContext,
  userId: string | null,
  inviteToken: string,
): Promise<InvitePreview> {
  const chat = await repositories.invites.findChatByToken(inviteToken, userId);
  if (chat) return toChatInvitePreview(chat);
  const channel = await repositories.invites.findChannelByToken(inviteToken, userId);
  if (channel) return toChannelInvitePreview(channel);
  throw new AppError('INVITE_NOT_FOUND', 'No chat or channel has this inviteToken');
}
