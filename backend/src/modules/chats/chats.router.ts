import {
  createChatRequestSchema,
  idParamsSchema,
  pageQuerySchema,
  updateChatRequestSchema,
} from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getUserId } from '../../http/authentication';
import { deleteChat } from './chatDeletion.service';
import { listChats } from './chatList.service';
import { createGroupChat, getChat } from './chats.service';
import { regenerateChatInviteToken, setChatMuted, updateChat } from './chatSettings.service';

export function createChatRouter(context: AppContext): Router {
  const router = Router();

  router.post('/chats', async (request, response) => {
    const userId = getUserId(request);
    const body = createChatRequestSchema.parse(request.body);
    await context.rateLimiter.enforceLimit('chatsPerUser', userId);
    response.status(201).json(await createGroupChat(context, userId, body));
  });

  router.get('/chats', async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await listChats(context, getUserId(request), query));
  });

  router.get('/chats/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getChat(context, getUserId(request), id));
  });

  router.patch('/chats/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const body = updateChatRequestSchema.parse(request.body);
    response.json(await updateChat(context, getUserId(request), id, body));
  });

  router.delete('/chats/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deleteChat(context, getUserId(request), id);
    response.status(204).end();
  });

  router.post('/chats/:id/invite-token', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await regenerateChatInviteToken(context, getUserId(request), id));
  });

  router.put('/chats/:id/mute', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await setChatMuted(context, getUserId(request), id, true));
  });

  router.delete('/chats/:id/mute', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await setChatMuted(context, getUserId(request), id, false));
  });

  return router;
}
