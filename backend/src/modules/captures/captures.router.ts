import {
  createCaptureFieldsSchema,
  getCoordinates,
  idParamsSchema,
  pageQuerySchema,
  updateCaptureRequestSchema,
} from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getUserId } from '../../http/authentication';
import { readImageFile } from '../../http/readImageFile';
import {
  createCapture,
  deleteCapture,
  getCapture,
  listRecentCaptures,
  replaceCaptureLabels,
} from './captures.service';

export function createCaptureRouter(context: AppContext): Router {
  const router = Router();

  router.post('/captures', async (request, response) => {
    const userId = getUserId(request);
    await context.rateLimiter.enforceLimit('capturesPerUser', userId);
    const file = await readImageFile(request, response);
    const coordinates = getCoordinates(createCaptureFieldsSchema.parse(request.body));
    response.status(201).json(await createCapture(context, userId, file, coordinates));
  });

  router.get('/captures', async (request, response) => {
    const pageQuery = pageQuerySchema.parse(request.query);
    response.json(await listRecentCaptures(context, getUserId(request), pageQuery));
  });

  router.get('/captures/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getCapture(context, getUserId(request), id));
  });

  router.patch('/captures/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { labels } = updateCaptureRequestSchema.parse(request.body);
    response.json(await replaceCaptureLabels(context, getUserId(request), id, labels));
  });

  router.delete('/captures/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deleteCapture(context, getUserId(request), id);
    response.status(204).end();
  });

  return router;
}
