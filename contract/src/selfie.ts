import { z } from 'zod';

import { idSchema, type Acknowledge } from './common';
import { imageIdSchema } from './images';

export const joinSelfieQueueRequestSchema = z.object({ imageId: imageIdSchema });
export type JoinSelfieQueueRequest = z.infer<typeof joinSelfieQueueRequestSchema>;

export const selfieMatchSchema = z.object({
  chatId: idSchema,
  partner: z.object({ id: idSchema, username: z.string(), selfieUrl: z.string() }),
});
export type SelfieMatch = z.infer<typeof selfieMatchSchema>;

export interface SelfieClientEvents {
  'queue.join': (payload: JoinSelfieQueueRequest, acknowledge?: Acknowledge) => void;
  'queue.leave': (acknowledge?: Acknowledge) => void;
}

export interface SelfieServerEvents {
  'selfie.matched': (match: SelfieMatch) => void;
  'selfie.expired': (event: Record<string, never>) => void;
}
