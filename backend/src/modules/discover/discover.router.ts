import { Router } from 'express';

import type { AppContext } from '../../context';

export function createDiscoverRouter(_context: AppContext): Router {
  return Router();
}
