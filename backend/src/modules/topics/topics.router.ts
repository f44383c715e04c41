import { topicQuerySchema } from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { completeTopic } from './topics.service';

export function createTopicRouter(context: AppContext): Router {
  const router = Router();

  router.get('/topics', async (request, response) => {
    const { query } = topicQuerySchema.parse(request.query);
    response.json(await completeTopic(context, query));
  });

  return router;
}
