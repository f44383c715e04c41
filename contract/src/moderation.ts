import { z } from 'zod';

import { idSchema } from './common';
import { multilineTextSchema } from './text';

const REPORT_REASON_MAX_LENGTH = 1000;

export const blockParamsSchema = z.object({ userId: idSchema });

/** The most specific target comes first, because the first match wins. */
const reportTargetSchema = z.union(
  [
    z.object({ messageId: idSchema }),
    z.object({ postId: idSchema }),
    z.object({ targetUserId: idSchema, chatId: idSchema.optional() }),
    z.object({ chatId: idSchema }),
    z.object({ channelId: idSchema }),
  ],
  'Expected one of targetUserId, messageId, postId, chatId and channelId',
);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** Checks every id, because the union skips a target whose id is malformed. */
const reportFieldsSchema = z.object({
  reason: multilineTextSchema.min(1).max(REPORT_REASON_MAX_LENGTH),
  messageId: idSchema.optional(),
  postId: idSchema.optional(),
  targetUserId: idSchema.optional(),
  chatId: idSchema.optional(),
  channelId: idSchema.optional(),
});

export const createReportRequestSchema = reportFieldsSchema.and(reportTargetSchema);
export type CreateReportRequest = ReportTarget & { reason: string };

export interface ModerationServerEvents {
  /** Sent to all devices of a user who blocked or unblocked `userId`. */
  'block.updated': (event: { userId: string; isBlocked: boolean }) => void;
}
