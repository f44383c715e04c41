import { joinSelfieQueueRequestSchema } from '@samesky/contract';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { createKeyedQueue } from '../../keyedQueue';
import { handleEvent } from '../../realtime/handleEvent';
import { leaveSelfieChat } from './selfieMatch.service';
import { joinSelfieQueue } from './selfieQueue.service';

export function registerSelfieEvents(context: AppContext): void {
  // A leave needs fewer queries than a join, so it would overtake the join that it cancels.
  const runInOrder = createKeyedQueue();

  context.io.on('connection', socket => {
    const { userId } = socket.data;
    handleEvent(context, socket, 'queue.join', joinSelfieQueueRequestSchema, ({ imageId }) =>
      runInOrder(userId, () => joinSelfieQueue(context, userId, imageId)),
    );
    handleEvent(context, socket, 'queue.leave', z.unknown(), () =>
      runInOrder(userId, () => leaveSelfieChat(context, userId)),
    );
  });
}
