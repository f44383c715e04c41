import { joinSelfieQueueRequestSchema } from '@samesky/contract';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { handleEvent } from '../../realtime/handleEvent';
import { leaveSelfieChat } from './selfieMatch.service';
import { joinSelfieQueue } from './selfieQueue.service';

export function registerSelfieEvents(context: AppContext): void {
  context.io.on('connection', socket => {
    const { userId } = socket.data;
    handleEvent(context, socket, 'queue.join', joinSelfieQueueRequestSchema, ({ imageId }) =>
      joinSelfieQueue(context, userId, imageId),
    );
    handleEvent(context, socket, 'queue.leave', z.unknown(), () =>
      leaveSelfieChat(context, userId),
    );
  });
}
