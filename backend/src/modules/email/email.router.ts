import { Router } from 'express';

import type { AppContext } from '../../context';

export function createEmailRouter(_context: AppContext): Router {
  return Router();
}
