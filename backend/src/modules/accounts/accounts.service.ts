import { randomUUID } from 'node:crypto';

import {
  isReservedUsername,
  type CreateAccountRequest,
  type SessionResponse,
} from '@samesky/contract';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { assertNotAbusive, isAbusiveText } from '../moderation/abusiveText';
import { startSession } from '../sessions/sessions.service';

export async function isUsernameAvailable(context: AppContext, username: string): Promise<boolean> {
  if (isReservedUsername(username) || isAbusiveText(username)) return false;
  return (await context.repositories.accounts.findUserByUsername(username)) === null;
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
