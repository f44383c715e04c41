import type { ServerInfo } from '@samesky/contract';
import { Router } from 'express';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';

export function createSystemRouter({ config, repositories }: AppContext): Router {
  const router = Router();

  // The entry point loads the labeler before it listens, so only the database can be unready.
  router.get('/health', async (_request, response) => {
    try {
      await repositories.checkConnection();
    } catch (cause) {
      throw new AppError('SERVER_BUSY', 'The database is unreachable', { cause });
    }
    response.json({ status: 'ok' });
  });

  router.get('/server-info', (_request, response) => {
    const { publicUrl, supportEmail, isSelfieChatEnabled } = config;
    response.json({ publicUrl, supportEmail, isSelfieChatEnabled } satisfies ServerInfo);
  });

  return router;
}
