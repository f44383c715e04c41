import { Router } from 'express';

import type { AppContext } from '../../context';

export function createSuggestionRouter(_context: AppContext): Router {
  return Router();
}
