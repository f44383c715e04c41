import { Router } from 'express';

import type { AppContext } from '../../context';

export function createReactionRouter(_context: AppContext): Router {
  return Router();
}
