import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { publicUserSchema } from './users';

export const dmRequestSchema = z.object({
  id: idSchema,
  fromId: idSchema,
  toId: idSchema,
  from: publicUserSchema,
  status: z.enum(['pending', 'accepted', 'declined']),
  createdAt: timestampSchema,
});
export type DmRequest = z.infer<typeof dmRequestSchema>;

export const createDmRequestSchema = z.object({ toId: idSchema });

export interface DmRequestServerEvents {
  'dm.request': (request: DmRequest) => void;
}
