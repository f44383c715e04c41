import { sendCodeRequestSchema, verifyCodeRequestSchema } from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { findSession, getClientIp } from '../../http/authentication';
import {
  addEmailWithCode,
  sendAddEmailCode,
  sendSignInCode,
  signInWithCode,
} from './email.service';
import { assertCodeUnlocked } from './emailCodes.service';

/** With a token these routes add an address to the account. Without one they sign in. */
export function createEmailRouter(context: AppContext): Router {
  const router = Router();

  router.post('/email/code', async (request, response) => {
    const { email } = sendCodeRequestSchema.parse(request.body);
    const requesterId = findSession(request)?.user.id ?? null;
    // The lock comes first, so that it is reported as such and uses up none of the rate limits.
    await assertCodeUnlocked(context, { email, requesterId });
    await context.rateLimiter.enforceLimit('emailCodesPerIp', getClientIp(request));
    if (requesterId) await context.rateLimiter.enforceLimit('emailCodesPerUser', requesterId);
    await context.rateLimiter.enforceLimit('emailCodesPerAddress', email);

    try {
      if (requesterId) await sendAddEmailCode(context, requesterId, email);
      else await sendSignInCode(context, email);
    } catch (error) {
      // Retries during an SMTP outage must not lock the user out once it ends.
      await context.rateLimiter.refundAction('emailCodesPerAddress', email);
      if (requesterId) await context.rateLimiter.refundAction('emailCodesPerUser', requesterId);
      throw error;
    }
    response.status(204).end();
  });

  router.post('/email/verify', async (request, response) => {
    const body = verifyCodeRequestSchema.parse(request.body);
    const session = findSession(request);
    if (session) response.json(await addEmailWithCode(context, session, body));
    else response.json(await signInWithCode(context, body));
  });

  return router;
}
