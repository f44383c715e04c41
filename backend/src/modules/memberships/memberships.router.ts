import {
  changeRoleRequestSchema,
  idParamsSchema,
  joinRequestSchema,
  memberParamsSchema,
  memberQuerySchema,
  removalQuerySchema,
} from '@samesky/contract';
import { Router } from 'express';

import { createKeyedBatcher } from '../../batcher';
import type { AppContext } from '../../context';
import { getUserId } from '../../http/authentication';
import { getChat } from '../chats/chats.service';
import { leaveChat, removeMember } from './departure.service';
import { joinChat, type Join } from './joining.service';
import { changeRole, listMembers } from './memberships.service';

const MAX_JOIN_BATCH_SIZE = 200;

export function createMembershipRouter(context: AppContext): Router {
  const router = Router();
  const joinQueues = createKeyedBatcher(MAX_JOIN_BATCH_SIZE, (joins: Join[], chatId) =>
    joinChat(context, chatId, joins),
  );

  router.post('/chats/:id/join', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const join = {
      ...joinRequestSchema.parse(request.body),
      chatId: id,
      userId: getUserId(request),
    };
    const refusals = await joinQueues.addItem(id, join);
    if (refusals.has(join)) throw refusals.get(join);
    response.json(await getChat(context, join.userId, id));
  });

  router.get('/chats/:id/members', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = memberQuerySchema.parse(request.query);
    response.json(await listMembers(context, getUserId(request), id, query));
  });

  router.patch('/chats/:id/members/:userId', async (request, response) => {
    const { id: chatId, userId } = memberParamsSchema.parse(request.params);
    const { role } = changeRoleRequestSchema.parse(request.body);
    response.json(await changeRole(context, getUserId(request), { chatId, userId }, role));
  });

  router.delete('/chats/:id/members/:userId', async (request, response) => {
    const requesterId = getUserId(request);
    const { id: chatId, userId } = memberParamsSchema.parse(request.params);
    const { ban } = removalQuerySchema.parse(request.query);
    if (userId === requesterId) await leaveChat(context, userId, chatId);
    else await removeMember(context, requesterId, { chatId, userId }, { shouldBan: ban });
    response.status(204).end();
  });

  return router;
}
