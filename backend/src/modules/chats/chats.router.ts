import { createChatRequestSchema, idParamsSchema } from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getUserId } from '../../http/authentication';
import { createGroupChat, getChat } from './chats.service';

export function createChatRouter(context: AppContext): Router {
  const router = Router();

  router.post('/chats', async (request, response) => {
    const userId = getUserId(request);
    const body = createChatRequestSchema.parse(request.body);
    await context.rateLimiter.enforceLimit('chatsPerUser', userId);
    response.status(201).json(await createGroupChat(context, userId, body));
  });

  router.get('/chats/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getChat(context, getUserId(request), id));
  });

  return router;
}
