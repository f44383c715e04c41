import { pushTokenRequestSchema } from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getSession } from '../../http/authentication';
import { takePendingNotifications } from './notifications.service';

export function createNotificationRouter(context: AppContext): Router {
  const router = Router();

  router.put('/push-token', async (request, response) => {
    const { token } = pushTokenRequestSchema.parse(request.body);
    const { id, user } = getSession(request);
    await context.pushGateway.register({ value: token, sessionId: id, userId: user.id });
    response.status(204).end();
  });

  router.get('/notifications', async (request, response) => {
    response.json(await takePendingNotifications(context, getSession(request)));
  });

  return router;
}
