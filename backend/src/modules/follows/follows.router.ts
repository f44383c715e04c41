import {
  idParamsSchema,
  joinRequestSchema,
  memberParamsSchema,
  pageQuerySchema,
  readChannelRequestSchema,
  removalQuerySchema,
} from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getUserId } from '../../http/authentication';
import { listFollowers, removeFollower } from './followerManagement.service';
import {
  followChannel,
  markChannelRead,
  setChannelMuted,
  unfollowChannel,
} from './follows.service';

export function createFollowRouter(context: AppContext): Router {
  const router = Router();

  router.post('/channels/:id/follow', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const body = joinRequestSchema.parse(request.body);
    response.json(await followChannel(context, getUserId(request), id, body));
  });

  router.delete('/channels/:id/follow', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await unfollowChannel(context, getUserId(request), id);
    response.status(204).end();
  });

  router.put('/channels/:id/mute', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await setChannelMuted(context, getUserId(request), id, true));
  });

  router.delete('/channels/:id/mute', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await setChannelMuted(context, getUserId(request), id, false));
  });

  router.post('/channels/:id/read', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { sequence } = readChannelRequestSchema.parse(request.body);
    await markChannelRead(context, getUserId(request), id, sequence);
    response.status(204).end();
  });

  router.get('/channels/:id/followers', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = pageQuerySchema.parse(request.query);
    response.json(await listFollowers(context, getUserId(request), id, query));
  });

  router.delete('/channels/:id/followers/:userId', async (request, response) => {
    const { id, userId } = memberParamsSchema.parse(request.params);
    const { ban } = removalQuerySchema.parse(request.query);
    await removeFollower(context, getUserId(request), { channelId: id, userId, shouldBan: ban });
    response.status(204).end();
  });

  return router;
}
