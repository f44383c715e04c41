import { blockParamsSchema, pageQuerySchema } from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getUserId } from '../../http/authentication';
import { blockUser, listBlockedUsers, unblockUser } from './blocks.service';

export function createBlockRouter(context: AppContext): Router {
  const router = Router();

  router.get('/blocks', async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await listBlockedUsers(context, getUserId(request), query));
  });

  router.put('/blocks/:userId', async (request, response) => {
    const { userId } = blockParamsSchema.parse(request.params);
    await blockUser(context, getUserId(request), userId);
    response.status(204).end();
  });

  router.delete('/blocks/:userId', async (request, response) => {
    const { userId } = blockParamsSchema.parse(request.params);
    await unblockUser(context, getUserId(request), userId);
    response.status(204).end();
  });

  return router;
}
