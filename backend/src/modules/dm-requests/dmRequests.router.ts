import { Router } from 'express';

import type { AppContext } from '../../context';

export function createDmRequestRouter(_context: AppContext): Router {
  return Router();
}
