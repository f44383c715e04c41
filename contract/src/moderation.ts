import { z } from 'zod';

import { idSchema } from './common';

export const reportTargetSchema = z.union([
  z.object({ messageId: idSchema }),
  z.object({ postId: idSchema }),
  z.object({ targetUserId: idSchema, chatId: idSchema.optional() }),
  z.object({ chatId: idSchema }),
  z.object({ channelId: idSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export interface ModerationServerEvents {
  /** Sent to all devices of a user who blocked or unblocked `userId`. */
  'block.updated': (event: { userId: string; isBlocked: boolean }) => void;
}
