import { joinSelfieQueueRequestSchema, type OwnSelfieEntry } from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getUserId } from '../../http/authentication';
import { leaveSelfieChat } from './selfieMatch.service';
import { findOwnEntry, joinSelfieQueue } from './selfieQueue.service';

export function createSelfieRouter(context: AppContext): Router {
  const router = Router();

  // Each match consumes an uploaded image, so the upload limit also bounds the rate of matches.
  router.post('/selfie/queue', async (request, response) => {
    const { imageId } = joinSelfieQueueRequestSchema.parse(request.body);
    response.status(201).json(await joinSelfieQueue(context, getUserId(request), imageId));
  });

  router.get('/selfie/queue', async (request, response) => {
    const entry = await findOwnEntry(context, getUserId(request));
    response.json({ entry } satisfies OwnSelfieEntry);
  });

  router.delete('/selfie/queue', async (request, response) => {
    await leaveSelfieChat(context, getUserId(request));
    response.status(204).end();
  });

  return router;
}
