import { z } from 'zod';

import { idSchema } from './common';
import { multilineTextSchema } from './text';

const REPORT_REASON_MAX_LENGTH = 1000;

export const blockParamsSchema = z.object({ userId: idSchema });

/** If several ids are given, the most specific one is the target. */
const reportTargetSchema = z.object({
  messageId: idSchema.nullish(),
  postId: idSchema.nullish(),
  targetUserId: idSchema.nullish(),
  /** Beside `targetUserId`, the chat where it happened. */
  chatId: idSchema.nullish(),
  channelId: idSchema.nullish(),
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const createReportRequestSchema = reportTargetSchema.extend({
  reason: multilineTextSchema.min(1).max(REPORT_REASON_MAX_LENGTH),
});
export type CreateReportRequest = z.infer<typeof createReportRequestSchema>;

export interface ModerationServerEvents {
  /** Sent to all devices of a user who blocked or unblocked `userId`. */
  'block.updated': (event: { userId: string; isBlocked: boolean }) => void;
}
