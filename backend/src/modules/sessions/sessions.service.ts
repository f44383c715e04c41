import { randomUUID } from 'node:crypto';

import {
  idSchema,
  type DeviceSession,
  type Page,
  type PageQuery,
  type SessionResponse,
} from '@samesky/contract';
import { z } from 'zod';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import type { Repositories } from '../../database/repositories';
import { createPage, cursorTimeSchema, decodeCursor } from '../../pagination';
import { disconnectRoom, getSessionRoom } from '../../realtime/rooms';
import { createSessionToken, hashToken } from '../../tokens';
import type { UserRecord } from '../accounts/accounts.repository';
import { toUser } from '../accounts/accounts.responses';
import type { SessionRecord, SessionWithUser } from './sessions.repository';
import { toDeviceSession } from './sessions.responses';

export interface Session extends SessionWithUser {
  token: string;
}

const positionSchema = z.object({
  id: idSchema,
  createdAt: cursorTimeSchema,
});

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
  return { ...session, token };
}

export async function listSessions(
  context: AppContext,
  currentSession: Session,
  { cursor, limit }: PageQuery,
): Promise<Page<DeviceSession>> {
  const sessions = await context.repositories.sessions.listSessions(
    currentSession.user.id,
    decodeCursor(cursor, positionSchema),
    limit + 1,
  );
  const items = sessions.map(session => toDeviceSession(session, currentSession.id));
  return createPage(items, limit, ({ id, createdAt }) => ({ id, createdAt }));
}

/** An account without an email has one session, and no way to start another. */
export async function revokeSession(
  context: AppContext,
  currentSession: Session,
  sessionId: string,
): Promise<void> {
  const { user } = currentSession;
  if (sessionId === currentSession.id && user.email === null) {
    throw new AppError('EMAIL_REQUIRED', 'Signing out requires a verified email address');
  }
  const isDeleted = await context.repositories.sessions.deleteSession(user.id, sessionId);
  if (!isDeleted) throw new AppError('SESSION_NOT_FOUND', `The user has no session ${sessionId}`);
  disconnectRoom(context.io, getSessionRoom(sessionId));
}
