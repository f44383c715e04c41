import { idParamsSchema, memberParamsSchema, pageQuerySchema } from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getUserId } from '../../http/authentication';
import { liftBan, listBannedUsers } from './bans.service';

export function createBanRouter(context: AppContext): Router {
  const router = Router();

  router.get('/chats/:id/bans', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = pageQuerySchema.parse(request.query);
    response.json(await listBannedUsers(context, getUserId(request), { kind: 'chat', id }, query));
  });

  router.delete('/chats/:id/bans/:userId', async (request, response) => {
    const { id, userId } = memberParamsSchema.parse(request.params);
    await liftBan(context, getUserId(request), { kind: 'chat', id }, userId);
    response.status(204).end();
  });

  router.get('/channels/:id/bans', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = pageQuerySchema.parse(request.query);
    response.json(
      await listBannedUsers(context, getUserId(request), { kind: 'channel', id }, query),
    );
  });

  router.delete('/channels/:id/bans/:userId', async (request, response) => {
    const { id, userId } = memberParamsSchema.parse(request.params);
    await liftBan(context, getUserId(request), { kind: 'channel', id }, userId);
    response.status(204).end();
  });

  return router;
}
