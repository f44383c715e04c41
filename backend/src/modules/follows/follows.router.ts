import { Router } from 'express';

import type { AppContext } from '../../context';

export function createFollowRouter(_context: AppContext): Router {
  return Router();
}
