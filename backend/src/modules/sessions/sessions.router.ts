import { idParamsSchema, pageQuerySchema } from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getSession } from '../../http/authentication';
import { listSessions, revokeSession } from './sessions.service';

export function createSessionRouter(context: AppContext): Router {
  const router = Router();

  router.get('/sessions', async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await listSessions(context, getSession(request), query));
  });

  router.delete('/sessions/current', async (request, response) => {
    const session = getSession(request);
    await revokeSession(context, session, session.id);
    response.status(204).end();
  });

  router.delete('/sessions/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await revokeSession(context, getSession(request), id);
    response.status(204).end();
  });

  return router;
}
