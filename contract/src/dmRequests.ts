import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { publicUserSchema } from './users';

/** How long a declined sender must wait before asking the same user again. */
export const DM_REQUEST_COOLDOWN_DAYS = 7;

export const dmRequestSchema = z.object({
  id: idSchema,
  fromId: idSchema,
  toId: idSchema,
  from: publicUserSchema,
  status: z.enum(['pending', 'accepted', 'declined']),
  /** The DM, once the request is accepted. */
  chatId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type DmRequest = z.infer<typeof dmRequestSchema>;

export const createDmRequestSchema = z.object({ toId: idSchema });

export interface DmRequestServerEvents {
  'dm.request': (request: DmRequest) => void;
  /** Sent to all devices of the receiver, once the request is accepted or declined. */
  'dm.resolved': (event: { requestId: string }) => void;
}
