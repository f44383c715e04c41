import { discoverChannelsQuerySchema, discoverQuerySchema } from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getUserId } from '../../http/authentication';
import { getDiscoverResults, listPublicChannels } from './discover.service';

export function createDiscoverRouter(context: AppContext): Router {
  const router = Router();

  router.get('/discover', async (request, response) => {
    const query = discoverQuerySchema.parse(request.query);
    response.json(await getDiscoverResults(context, getUserId(request), query));
  });

  router.get('/discover/channels', async (request, response) => {
    const query = discoverChannelsQuerySchema.parse(request.query);
    response.json(await listPublicChannels(context, getUserId(request), query));
  });

  return router;
}
