import { randomUUID } from 'node:crypto';

import type { SessionResponse } from '@samesky/contract';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import type { Repositories } from '../../database/repositories';
import { createSessionToken, hashToken } from '../../tokens';
import type { UserRecord } from '../accounts/accounts.repository';
import { toUser } from '../accounts/accounts.responses';
import type { Session, SessionRecord } from './sessions.repository';

export type { Session };

/** Only the token's hash is stored, so the returned token cannot be retrieved again. */
export async function startSession(
  repositories: Repositories,
  user: UserRecord,
  details: Pick<SessionRecord, 'deviceName' | 'createdAt'>,
): Promise<SessionResponse> {
  const token = createSessionToken();
  await repositories.sessions.insertSession({
    id: randomUUID(),
    userId: user.id,
    tokenHash: hashToken(token),
    ...details,
  });
  return { token, user: toUser(user) };
}

/** HTTP requests and socket handshakes both authenticate here. */
export async function authenticateToken(context: AppContext, token: string): Promise<Session> {
  const session = await context.repositories.sessions.findSessionByTokenHash(hashToken(token));
  if (!session) throw new AppError('UNAUTHENTICATED', 'The session token is unknown or revoked');
  if (session.user.suspendedAt) throw new AppError('ACCOUNT_SUSPENDED', 'The account is suspended');
  return session;
}
