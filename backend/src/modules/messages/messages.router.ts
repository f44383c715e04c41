import { idParamsSchema, messageQuerySchema } from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getUserId } from '../../http/authentication';
import { deleteMessage } from './messageDeletion.service';
import { getMessage, listMessages } from './messages.service';

export function createMessageRouter(context: AppContext): Router {
  const router = Router();

  router.get('/chats/:id/messages', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = messageQuerySchema.parse(request.query);
    response.json(await listMessages(context, getUserId(request), id, query));
  });

  router.get('/messages/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getMessage(context, getUserId(request), id));
  });

  router.delete('/messages/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deleteMessage(context, getUserId(request), id);
    response.status(204).end();
  });

  return router;
}
