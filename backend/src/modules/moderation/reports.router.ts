import { Router } from 'express';

import type { AppContext } from '../../context';

export function createReportRouter(_context: AppContext): Router {
  return Router();
}
