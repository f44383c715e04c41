import { idParamsSchema } from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getSession, getUserId } from '../../http/authentication';
import { getProfile, getRelationship, getSharedProfile } from './profiles.service';

/** Only the shared profile is readable without a token. */
export function createProfileRouter(context: AppContext): Router {
  const router = Router();

  router.get('/profiles/:username', async (request, response) => {
    response.json(await getSharedProfile(context, request.params.username));
  });

  router.get('/me/profile', async (request, response) => {
    response.json(await getProfile(context, getSession(request).user));
  });

  router.get('/users/:id/relationship', async (request, response) => {
    const userId = getUserId(request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getRelationship(context, userId, id));
  });

  return router;
}
