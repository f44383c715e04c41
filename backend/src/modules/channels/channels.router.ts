import {
  createChannelRequestSchema,
  idParamsSchema,
  pageQuerySchema,
  updateChannelRequestSchema,
} from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getUserId } from '../../http/authentication';
import { deleteOwnChannel } from './channelDeletion.service';
import {
  createChannel,
  getChannel,
  listJoinedChannels,
  regenerateChannelInviteToken,
  updateChannel,
} from './channels.service';

export function createChannelRouter(context: AppContext): Router {
  const router = Router();

  router.post('/channels', async (request, response) => {
    const userId = getUserId(request);
    const body = createChannelRequestSchema.parse(request.body);
    await context.rateLimiter.enforceLimit('channelsPerUser', userId);
    response.status(201).json(await createChannel(context, userId, body));
  });

  router.get('/channels', async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await listJoinedChannels(context, getUserId(request), query));
  });

  router.get('/channels/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getChannel(context, getUserId(request), id));
  });

  router.patch('/channels/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const body = updateChannelRequestSchema.parse(request.body);
    response.json(await updateChannel(context, getUserId(request), id, body));
  });

  router.delete('/channels/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deleteOwnChannel(context, getUserId(request), id);
    response.status(204).end();
  });

  router.post('/channels/:id/invite-token', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await regenerateChannelInviteToken(context, getUserId(request), id));
  });

  return router;
}
