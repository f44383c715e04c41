import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { singleLineTextSchema } from './text';

/** What `PushGateway.send` takes. The app composes the displayed text from it. */
export const pushPayloadSchema = z.object({
  type: z.enum(['dmRequest', 'directMessage', 'reply', 'post']),
  /** The sender's username, or the channel's name. */
  sourceName: z.string(),
  /** The link path that a tap opens. */
  path: z.string(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export const notificationSchema = pushPayloadSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const pushTokenRequestSchema = z.object({ token: singleLineTextSchema.min(1).max(200) });

export interface NotificationClientEvents {
  /** Confirms delivery to this device. */
  'notification.received': (payload: { notificationId: string }) => void;
}

export interface NotificationServerEvents {
  'notification.new': (notification: Notification) => void;
}
