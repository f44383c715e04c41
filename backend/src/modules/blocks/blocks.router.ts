import { Router } from 'express';

import type { AppContext } from '../../context';

export function createBlockRouter(_context: AppContext): Router {
  return Router();
}
