import { Router } from 'express';

import type { AppContext } from '../../context';

export function createMessageRouter(_context: AppContext): Router {
  return Router();
}
