import { inviteParamsSchema } from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { findSession } from '../../http/authentication';
import { getInvitePreview } from './invites.service';

export function createInviteRouter(context: AppContext): Router {
  const router = Router();

  router.get('/invites/:inviteToken', async (request, response) => {
    const { inviteToken } = inviteParamsSchema.parse(request.params);
    const userId = findSession(request)?.user.id ?? null;
    response.json(await getInvitePreview(context, userId, inviteToken));
  });

  return router;
}
