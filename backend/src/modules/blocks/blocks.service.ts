import { usernameSchema, type Page, type PageQuery, type PublicUser } from '@samesky/contract';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { createPage, decodeCursor } from '../../pagination';
import { getUserRoom } from '../../realtime/rooms';
import { toPublicUser } from '../accounts/accounts.responses';
import { requireUser } from '../accounts/accounts.service';
import { endMatchBetween } from '../selfie/selfieMatch.service';

export async function blockUser(
  context: AppContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockedId === blockerId) {
    throw new AppError('INVALID_INPUT', 'userId must not be the requesting user');
  }
  await requireUser(context, blockedId);
  const createdAt = context.clock.now();
  await context.repositories.blocks.insertBlock({ blockerId, blockedId, createdAt });
  context.io
    .to(getUserRoom(blockerId))
    .emit('block.updated', { userId: blockedId, isBlocked: true });
  await endMatchBetween(context, blockerId, blockedId);
}

export async function unblockUser(
  context: AppContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await context.repositories.blocks.deleteBlock(blockerId, blockedId);
  context.io
    .to(getUserRoom(blockerId))
    .emit('block.updated', { userId: blockedId, isBlocked: false });
}

export async function listBlockedUsers(
  context: AppContext,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PublicUser>> {
  const users = await context.repositories.blocks.listBlockedUsers(
    blockerId,
    decodeCursor(cursor, usernameSchema),
    limit + 1,
  );
  return createPage(users.map(toPublicUser), limit, user => user.username);
}
