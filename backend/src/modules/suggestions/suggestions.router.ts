import { suggestionQuerySchema } from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getUserId } from '../../http/authentication';
import { listSuggestions } from './suggestions.service';

export function createSuggestionRouter(context: AppContext): Router {
  const router = Router();

  router.get('/suggestions', async (request, response) => {
    const { captureId } = suggestionQuerySchema.parse(request.query);
    response.json(await listSuggestions(context, getUserId(request), captureId));
  });

  return router;
}
