import { Router } from 'express';

import type { AppContext } from '../../context';

export function createProfileRouter(_context: AppContext): Router {
  return Router();
}
