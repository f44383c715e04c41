import { NOTIFICATION_PREVIEW_LENGTH, truncateText, type Notification } from '@samesky/contract';

import type { NewNotification } from './notifications.repository';

export function toPreview(text: string | null): string | null {
  return text && truncateText(text, NOTIFICATION_PREVIEW_LENGTH);
}

export function toNotification({
  id,
  type,
  sourceName,
  path,
  preview,
  createdAt,
}: NewNotification): Notification {
  return {
    id,
    type,
    sourceName,
    path,
    preview: preview ?? null,
    createdAt: createdAt.toISOString(),
  };
}
