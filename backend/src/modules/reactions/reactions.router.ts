import { idParamsSchema, setReactionRequestSchema, type Message } from '@samesky/contract';
import { Router, type Request } from 'express';

import type { AppContext } from '../../context';
import { getUserId } from '../../http/authentication';
import { setReaction } from './reactions.service';

export function createReactionRouter(context: AppContext): Router {
  const router = Router();

  async function handleReaction(request: Request, emoji: string | null): Promise<Message> {
    const userId = getUserId(request);
    const { id } = idParamsSchema.parse(request.params);
    await context.rateLimiter.enforceLimit('reactionsPerUser', userId);
    return setReaction(context, { messageId: id, userId, emoji });
  }

  router.put('/messages/:id/reaction', async (request, response) => {
    const { emoji } = setReactionRequestSchema.parse(request.body);
    response.json(await handleReaction(request, emoji));
  });

  router.delete('/messages/:id/reaction', async (request, response) => {
    response.json(await handleReaction(request, null));
  });

  return router;
}
