import { z } from 'zod';

import { idSchema, timestampSchema, type Acknowledge } from './common';
import { singleLineTextSchema } from './text';

export const NOTIFICATION_PREVIEW_LENGTH = 140;

/** What `PushGateway.send` takes. The app composes the displayed text from it. */
export const pushPayloadSchema = z.object({
  type: z.enum(['dmRequest', 'directMessage', 'reply', 'post']),
  /** The sender's username, or the channel's name. */
  sourceName: z.string(),
  /** The link path that a tap opens. */
  path: z.string(),
  /** The start of the message or post. It is read from that record, and never stored twice. */
  preview: z.string().nullish(),
  messageId: idSchema.nullish(),
  postId: idSchema.nullish(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export const notificationSchema = pushPayloadSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const pushTokenRequestSchema = z.object({ token: singleLineTextSchema.min(1).max(200) });

export const notificationReceiptSchema = z.object({ notificationId: idSchema });

export interface NotificationClientEvents {
  /** Confirms delivery to this device. */
  'notification.received': (
    payload: z.infer<typeof notificationReceiptSchema>,
    acknowledge?: Acknowledge,
  ) => void;
}

export interface NotificationServerEvents {
  'notification.new': (notification: Notification) => void;
}
