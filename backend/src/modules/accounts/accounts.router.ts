import { createAccountRequestSchema, updateUserRequestSchema } from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getClientIp, getSession, getUserId } from '../../http/authentication';
import { deleteAccount } from './accountDeletion.service';
import { toUser } from './accounts.responses';
import { checkUsernameAvailability, createAccount, updateAccount } from './accounts.service';

export function createSignUpRouter(context: AppContext): Router {
  const router = Router();

  router.post('/accounts', async (request, response) => {
    const body = createAccountRequestSchema.parse(request.body);
    await context.rateLimiter.enforceLimit('accountsPerIp', getClientIp(request));
    response.status(201).json(await createAccount(context, body));
  });

  router.get('/usernames/:name/available', async (request, response) => {
    response.json(await checkUsernameAvailability(context, request.params.name));
  });

  return router;
}

export function createAccountRouter(context: AppContext): Router {
  const router = Router();

  router.get('/me', (request, response) => {
    response.json(toUser(getSession(request).user));
  });

  router.patch('/me', async (request, response) => {
    const changes = updateUserRequestSchema.parse(request.body);
    response.json(await updateAccount(context, getUserId(request), changes));
  });

  router.delete('/me', async (request, response) => {
    await deleteAccount(context, getUserId(request));
    response.status(204).end();
  });

  return router;
}
