import {
  createAccountRequestSchema,
  usernameSchema,
  type UsernameAvailability,
} from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getClientIp, getSession } from '../../http/authentication';
import { toUser } from './accounts.responses';
import { createAccount, isUsernameAvailable } from './accounts.service';

export function createSignUpRouter(context: AppContext): Router {
  const router = Router();

  router.post('/accounts', async (request, response) => {
    const body = createAccountRequestSchema.parse(request.body);
    await context.rateLimiter.enforceLimit('accountsPerIp', getClientIp(request));
    response.status(201).json(await createAccount(context, body));
  });

  router.get('/usernames/:name/available', async (request, response) => {
    const { data: username } = usernameSchema.safeParse(request.params.name);
    const available = username !== undefined && (await isUsernameAvailable(context, username));
    response.json({ available } satisfies UsernameAvailability);
  });

  return router;
}

export function createAccountRouter(_context: AppContext): Router {
  const router = Router();

  router.get('/me', (request, response) => {
    response.json(toUser(getSession(request).user));
  });

  return router;
}
