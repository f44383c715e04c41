import { randomUUID } from 'node:crypto';

import {
  DM_REQUEST_COOLDOWN_DAYS,
  idSchema,
  linkPaths,
  type DmRequest,
  type Page,
  type PageQuery,
} from '@samesky/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import type { Repositories } from '../../database/repositories';
import { createPage, cursorTimeSchema, decodeCursor } from '../../pagination';
import { getUserRoom } from '../../realtime/rooms';
import type { PublicUserRecord } from '../accounts/accounts.repository';
import { announceJoin } from '../chats/chats.events';
import { insertUnlistedChat } from '../chats/chats.service';
import type { DmRequestRecord, DmRequestView } from './dmRequests.repository';
import { toDmRequest } from './dmRequests.responses';

const COOLDOWN_MS = DM_REQUEST_COOLDOWN_DAYS * millisecondsInDay;

const positionSchema = z.object({ createdAt: cursorTimeSchema, id: idSchema });

type Resolution = 'accepted' | 'declined';

interface Outcome {
  request: DmRequestView;
  /** False for a repeated call, which notifies nobody. */
  hasChanged: boolean;
}

async function assertNotBlocked(
  transaction: Repositories,
  fromId: string,
  toId: string,
): Promise<void> {
  if (await transaction.blocks.isEitherBlocked(fromId, toId)) {
    throw new AppError('BLOCKED', `A block exists between users ${fromId} and ${toId}`);
  }
}

function assertCooldownElapsed(declinedAt: Date, now: Date): void {
  const retryAfterMs = declinedAt.getTime() + COOLDOWN_MS - now.getTime();
  if (retryAfterMs <= 0) return;
  const message = `toId declined a request less than ${DM_REQUEST_COOLDOWN_DAYS} days ago`;
  throw new AppError('DM_REQUEST_COOLDOWN', message, { retryAfterMs });
}

async function storeResolution(
  transaction: Repositories,
  pendingRequest: DmRequestView,
  status: Resolution,
  resolvedAt: Date,
): Promise<Outcome> {
  const memberIds = [pendingRequest.fromId, pendingRequest.toId];
  const chatId =
    status === 'accepted'
      ? await insertUnlistedChat(transaction, 'dm', memberIds, resolvedAt)
      : null;
  const request = { ...pendingRequest, status, chatId, resolvedAt };
  await transaction.dmRequests.saveRequest(request);
  return { request, hasChanged: true };
}

async function announceRequest(
  { io, pushGateway }: AppContext,
  request: DmRequestView,
): Promise<void> {
  const { id, fromId, toId, chatId } = request;
  if (request.status === 'pending') {
    io.to(getUserRoom(toId)).emit('dm.request', toDmRequest(request));
    await pushGateway.send(toId, {
      type: 'dmRequest',
      sourceName: request.from.username,
      path: linkPaths.dmRequests(),
    });
    return;
  }
  io.to(getUserRoom(toId)).emit('dm.resolved', { requestId: id });
  if (chatId) {
    announceJoin(io, fromId, chatId);
    announceJoin(io, toId, chatId);
  }
}

/**
 * Returns the one request that links the two users. It is an earlier request if that is still
 * pending or was accepted. A pending request in the other direction is accepted by this call.
 */
export async function sendDmRequest(
  context: AppContext,
  sender: PublicUserRecord,
  toId: string,
): Promise<DmRequest> {
  if (toId === sender.id) throw new AppError('INVALID_INPUT', "toId is the sender's own id");
  const receiver = await context.repositories.accounts.findUserById(toId);
  if (!receiver || receiver.suspendedAt) {
    throw new AppError('USER_NOT_FOUND', `User ${toId} does not exist`);
  }

  const now = context.clock.now();
  const outcome = await context.repositories.runInTransaction<Outcome>(async transaction => {
    const requests = await transaction.dmRequests.lockRequestsBetween(sender.id, toId);
    await assertNotBlocked(transaction, sender.id, toId);

    const activeRequest = requests.find(({ status }) => status !== 'declined');
    if (activeRequest?.status === 'pending' && activeRequest.fromId === toId) {
      return storeResolution(transaction, activeRequest, 'accepted', now);
    }
    if (activeRequest) return { request: activeRequest, hasChanged: false };

    const declinedAt = requests.find(({ fromId }) => fromId === sender.id)?.resolvedAt;
    if (declinedAt) assertCooldownElapsed(declinedAt, now);
    // Only a new request counts, because the app also opens an existing DM through this call.
    await context.rateLimiter.enforceLimit('dmRequestsPerUser', sender.id);

    const request: DmRequestRecord = {
      id: randomUUID(),
      fromId: sender.id,
      toId,
      status: 'pending',
      chatId: null,
      createdAt: now,
      resolvedAt: null,
    };
    await transaction.dmRequests.saveRequest(request);
    return { request: { ...request, from: sender }, hasChanged: true };
  });
  if (outcome.hasChanged) await announceRequest(context, outcome.request);
  return toDmRequest(outcome.request);
}

/** Giving the same answer again changes nothing, so a retry is safe. */
export async function resolveDmRequest(
  context: AppContext,
  userId: string,
  requestId: string,
  status: Resolution,
): Promise<DmRequest> {
  const notFoundMessage = `The user has received no DM request ${requestId}`;
  const unlockedRequest = await context.repositories.dmRequests.findRequest(requestId);
  if (unlockedRequest?.toId !== userId) throw new AppError('DM_REQUEST_NOT_FOUND', notFoundMessage);
  const { fromId } = unlockedRequest;

  const outcome = await context.repositories.runInTransaction<Outcome>(async transaction => {
    const requests = await transaction.dmRequests.lockRequestsBetween(fromId, userId);
    const request = requests.find(({ id }) => id === requestId);
    if (!request) throw new AppError('DM_REQUEST_NOT_FOUND', notFoundMessage);
    if (status === 'accepted') await assertNotBlocked(transaction, fromId, userId);
    if (request.status === status) return { request, hasChanged: false };
    if (request.status !== 'pending') {
      throw new AppError('DM_REQUEST_RESOLVED', `DM request ${requestId} is ${request.status}`);
    }
    return storeResolution(transaction, request, status, context.clock.now());
  });
  if (outcome.hasChanged) await announceRequest(context, outcome.request);
  return toDmRequest(outcome.request);
}

export async function listDmRequests(
  { repositories }: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<DmRequest>> {
  const position = decodeCursor(cursor, positionSchema);
  const requests = await repositories.dmRequests.listPendingRequests(userId, position, limit + 1);
  return createPage(requests.map(toDmRequest), limit, ({ createdAt, id }) => ({ createdAt, id }));
}
