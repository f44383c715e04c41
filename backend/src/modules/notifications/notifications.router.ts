import { Router } from 'express';

import type { AppContext } from '../../context';

export function createNotificationRouter(_context: AppContext): Router {
  return Router();
}
