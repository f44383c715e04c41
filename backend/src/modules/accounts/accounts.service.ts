import { randomUUID } from 'node:crypto';

import {
  isReservedUsername,
  usernameSchema,
  type CreateAccountRequest,
  type SessionResponse,
  type UpdateUserRequest,
  type User,
  type UsernameAvailability,
} from '@samesky/contract';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { purgeReleasedImages, requireAttachableImage } from '../images/images.service';
import { assertNotAbusive, isAbusiveText } from '../moderation/abusiveText';
import { startSession } from '../sessions/sessions.service';
import type { UserRecord } from './accounts.repository';
import { toUser } from './accounts.responses';

export async function checkUsernameAvailability(
  context: AppContext,
  input: string,
): Promise<UsernameAvailability> {
  const { data: username } = usernameSchema.safeParse(input);
  if (username === undefined) return { available: false, reason: 'malformed' };
  if (isReservedUsername(username)) return { available: false, reason: 'reserved' };
  if (isAbusiveText(username)) return { available: false, reason: 'abusive' };
  return { available: (await context.repositories.accounts.findUserByUsername(username)) === null };
}

export async function createAccount(
  context: AppContext,
  { username, deviceName }: CreateAccountRequest,
): Promise<SessionResponse> {
  if (isReservedUsername(username)) {
    throw new AppError('USERNAME_RESERVED', `Username "${username}" is reserved`);
  }
  assertNotAbusive('username', username);

  const createdAt = context.clock.now();
  return context.repositories.runInTransaction(async transaction => {
    const user = await transaction.accounts.insertUser({ id: randomUUID(), username, createdAt });
    if (!user) throw new AppError('USERNAME_TAKEN', `Username "${username}" is taken`);
    return startSession(transaction, user, { deviceName: deviceName ?? null, createdAt });
  });
}

export async function requireUser(context: AppContext, userId: string): Promise<UserRecord> {
  const user = await context.repositories.accounts.findUserById(userId);
  if (!user) throw new AppError('USER_NOT_FOUND', `User ${userId} does not exist`);
  return user;
}

export async function updateAccount(
  context: AppContext,
  userId: string,
  changes: UpdateUserRequest,
): Promise<User> {
  if (changes.avatarImageId) await requireAttachableImage(context, userId, changes.avatarImageId);
  const user = await context.repositories.accounts.updateUser(userId, changes);
  if (!user) throw new AppError('USER_NOT_FOUND', `User ${userId} does not exist`);
  if (changes.avatarImageId !== undefined) await purgeReleasedImages(context);
  return toUser(user);
}
