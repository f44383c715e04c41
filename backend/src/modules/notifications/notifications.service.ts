import { PAGE_MAX_SIZE, type Notification, type Page } from '@samesky/contract';
import { subDays } from 'date-fns/subDays';

import type { AppContext } from '../../context';
import type { Session } from '../sessions/sessions.service';
import { toNotification } from './notifications.responses';

const NOTIFICATION_LIFETIME_DAYS = 7;

/** Returns the notifications that the session's device has not received, and marks them received. */
export async function takePendingNotifications(
  { repositories }: AppContext,
  { id, user }: Session,
): Promise<Page<Notification>> {
  const notifications = await repositories.notifications.takeNotifications(
    id,
    user.id,
    PAGE_MAX_SIZE,
  );
  return { items: notifications.map(toNotification), nextCursor: null };
}

export async function purgeOldNotifications({ clock, repositories }: AppContext): Promise<void> {
  await repositories.notifications.deleteNotificationsBefore(
    subDays(clock.now(), NOTIFICATION_LIFETIME_DAYS),
  );
}
