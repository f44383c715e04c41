import { Router } from 'express';

import type { AppContext } from '../../context';

export function createChannelRouter(_context: AppContext): Router {
  return Router();
}
