import { Router } from 'express';

import type { AppContext } from '../../context';

export function createPostRouter(_context: AppContext): Router {
  return Router();
}
