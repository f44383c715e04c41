import { Router } from 'express';

import type { AppContext } from '../../context';

export function createTopicRouter(_context: AppContext): Router {
  return Router();
}
