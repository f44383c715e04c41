import { idParamsSchema, joinRequestSchema } from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getUserId } from '../../http/authentication';
import { joinChat } from './memberships.service';

export function createMembershipRouter(context: AppContext): Router {
  const router = Router();

  router.post('/chats/:id/join', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const body = joinRequestSchema.parse(request.body);
    response.json(await joinChat(context, getUserId(request), id, body));
  });

  return router;
}
