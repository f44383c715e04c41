import { usernameSchema, type Profile, type Relationship } from '@samesky/contract';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import type { UserRecord } from '../accounts/accounts.repository';
import { toPublicUser } from '../accounts/accounts.responses';
import { requireUser } from '../accounts/accounts.service';
import { toChannelSummary } from '../channels/channels.responses';
import { toChatSummary } from '../chats/chats.responses';

const PROFILE_LIST_LIMIT = 200;

function isProfileVisible(user: UserRecord): boolean {
  return user.profileShared && user.suspendedAt === null;
}

export async function getProfile({ repositories }: AppContext, user: UserRecord): Promise<Profile> {
  const [chats, channels] = await Promise.all([
    repositories.profiles.listPublicChats(user.id, PROFILE_LIST_LIMIT),
    repositories.profiles.listPublicChannels(user.id, PROFILE_LIST_LIMIT),
  ]);
  return {
    user: toPublicUser(user),
    chats: chats.map(toChatSummary),
    channels: channels.map(toChannelSummary),
  };
}

/** A profile that is not shared is indistinguishable from a missing one. */
export async function getSharedProfile(context: AppContext, input: string): Promise<Profile> {
  const { data: username } = usernameSchema.safeParse(input);
  const user = username && (await context.repositories.accounts.findUserByUsername(username));
  if (!user || !isProfileVisible(user)) {
    throw new AppError('PROFILE_NOT_FOUND', 'No shared profile has this username');
  }
  return getProfile(context, user);
}

export async function getRelationship(
  context: AppContext,
  userId: string,
  otherUserId: string,
): Promise<Relationship> {
  const otherUser = await requireUser(context, otherUserId);
  return {
    isBlocked: await context.repositories.blocks.hasBlocked(userId, otherUserId),
    isProfileShared: isProfileVisible(otherUser),
  };
}
