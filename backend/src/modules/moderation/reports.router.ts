import { createReportRequestSchema } from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getUserId } from '../../http/authentication';
import { createReport } from './reports.service';

export function createReportRouter(context: AppContext): Router {
  const router = Router();

  router.post('/reports', async (request, response) => {
    const userId = getUserId(request);
    const body = createReportRequestSchema.parse(request.body);
    await context.rateLimiter.enforceLimit('reportsPerUser', userId);
    response.status(201).json(await createReport(context, userId, body));
  });

  return router;
}
