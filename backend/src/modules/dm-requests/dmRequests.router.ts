import { createDmRequestSchema, idParamsSchema, pageQuerySchema } from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getSession, getUserId } from '../../http/authentication';
import { listDmRequests, resolveDmRequest, sendDmRequest } from './dmRequests.service';

export function createDmRequestRouter(context: AppContext): Router {
  const router = Router();

  router.get('/dm-requests', async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await listDmRequests(context, getUserId(request), query));
  });

  router.post('/dm-requests', async (request, response) => {
    const { toId } = createDmRequestSchema.parse(request.body);
    response.status(201).json(await sendDmRequest(context, getSession(request).user, toId));
  });

  router.post('/dm-requests/:id/accept', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { chatId } = await resolveDmRequest(context, getUserId(request), id, 'accepted');
    response.json({ chatId });
  });

  router.post('/dm-requests/:id/decline', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await resolveDmRequest(context, getUserId(request), id, 'declined');
    response.status(204).end();
  });

  return router;
}
