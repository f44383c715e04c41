import { Router } from 'express';

import type { AppContext } from '../../context';

export function createSessionRouter(_context: AppContext): Router {
  return Router();
}
