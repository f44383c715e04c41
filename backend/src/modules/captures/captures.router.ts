import { Router } from 'express';

import type { AppContext } from '../../context';

export function createCaptureRouter(_context: AppContext): Router {
  return Router();
}
