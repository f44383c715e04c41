import { Router } from 'express';

import type { AppContext } from '../../context';

export function createSelfieRouter(_context: AppContext): Router {
  return Router();
}
