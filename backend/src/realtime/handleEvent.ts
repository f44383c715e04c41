import type { Acknowledge, ClientEvents } from '@samesky/contract';
import type { ZodType } from 'zod';

import type { AppContext } from '../context';
import { reportError, toErrorBody } from '../errorMapping';
import type { UserSocket } from './socketServer';

function isAcknowledge(eventArgument: unknown): eventArgument is Acknowledge {
  return typeof eventArgument === 'function';
}

/** Runs `handler` on each valid payload, and reports the outcome if the client asked for it. */
export function handleEvent<Payload>(
  context: AppContext,
  socket: UserSocket,
  eventName: keyof ClientEvents,
  payloadSchema: ZodType<Payload>,
  handler: (payload: Payload) => Promise<unknown>,
): void {
  socket.on(eventName, (...eventArguments) => {
    const payload = eventArguments.find(eventArgument => !isAcknowledge(eventArgument));
    const sendAcknowledgement = eventArguments.find(isAcknowledge);
    context.tasks.startTask(eventName, async () => {
      try {
        await context.rateLimiter.enforceLimit('requestsPerUser', socket.data.userId);
        await handler(payloadSchema.parse(payload));
        context.metrics?.socketEvents.inc({ event: eventName, outcome: 'ok' });
        sendAcknowledgement?.({ ok: true });
      } catch (error) {
        const appError = reportError(context.logger, error);
        context.metrics?.socketEvents.inc({ event: eventName, outcome: appError.code });
        sendAcknowledgement?.({ ok: false, error: toErrorBody(appError) });
      }
    });
  });
}
