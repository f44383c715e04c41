import { z } from 'zod';

import { idSchema, timestampSchema, type Acknowledge } from './common';
import { imageIdSchema } from './images';

export const SELFIE_QUEUE_TIMEOUT_MS = 60_000;

export const joinSelfieQueueRequestSchema = z.object({ imageId: imageIdSchema });
export type JoinSelfieQueueRequest = z.infer<typeof joinSelfieQueueRequestSchema>;

const selfiePartnerSchema = z.object({ id: idSchema, username: z.string(), selfieUrl: z.string() });
export type SelfiePartner = z.infer<typeof selfiePartnerSchema>;

export const selfieMatchSchema = z.object({ chatId: idSchema, partner: selfiePartnerSchema });
export type SelfieMatch = z.infer<typeof selfieMatchSchema>;

/** An entry is deleted when it expires or its match ends, so no response has another status. */
export const selfieQueueEntrySchema = z.object({
  userId: idSchema,
  selfieUrl: z.string(),
  status: z.enum(['waiting', 'matched']),
  matchedChatId: idSchema.nullable(),
  partner: selfiePartnerSchema.nullable(),
  enqueuedAt: timestampSchema,
  /** Null once matched. A duration, because the device's clock can differ from the server's. */
  expiresInMs: z.int().nullable(),
});
export type SelfieQueueEntry = z.infer<typeof selfieQueueEntrySchema>;

/** `GET /selfie/queue`: the user's own entry, for a client that may have missed events. */
export const ownSelfieEntrySchema = z.object({ entry: selfieQueueEntrySchema.nullable() });
export type OwnSelfieEntry = z.infer<typeof ownSelfieEntrySchema>;

export interface SelfieClientEvents {
  'queue.join': (payload: JoinSelfieQueueRequest, acknowledge?: Acknowledge) => void;
  /** Removes the user's entry, and ends its match if it has one. */
  'queue.leave': (acknowledge?: Acknowledge) => void;
}

export interface SelfieServerEvents {
  'selfie.matched': (match: SelfieMatch) => void;
  'selfie.expired': (event: Record<string, never>) => void;
  /** Sent to both users. It has no reason, so that nobody learns of a report or a block. */
  'selfie.ended': (event: { chatId: string }) => void;
}
