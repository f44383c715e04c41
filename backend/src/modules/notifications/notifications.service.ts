import { PAGE_MAX_SIZE, type Notification, type Page } from '@samesky/contract';
import { subDays } from 'date-fns/subDays';

import type { AppContext } from '../../context';
import type { Repositories } from '../../database/repositories';
import { canReadChat } from '../chats/chatAccess.service';
import type { Session } from '../sessions/sessions.service';
import type { NewNotification } from './notifications.repository';
import { toNotification } from './notifications.responses';

const NOTIFICATION_LIFETIME_DAYS = 7;

/** The user may have lost access to a chat since the notification of its message was stored. */
async function omitUnreadableMessages(
  repositories: Repositories,
  userId: string,
  notifications: NewNotification[],
): Promise<NewNotification[]> {
  const messageIds = notifications.flatMap(({ messageId }) => messageId ?? []);
  if (messageIds.length === 0) return notifications;

  const messages = await repositories.messages.listMessagesById(messageIds);
  const accessList = await repositories.chatAccess.listAccess(
    messages.map(({ chatId }) => ({ chatId, userId })),
  );
  const readableChatIds = accessList.filter(canReadChat).map(access => access.chatId);
  const readableIds = messages
    .filter(message => readableChatIds.includes(message.chatId))
    .map(message => message.id);
  return notifications.filter(({ messageId }) => !messageId || readableIds.includes(messageId));
}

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
  const readableNotifications = await omitUnreadableMessages(repositories, user.id, notifications);
  return { items: readableNotifications.map(toNotification), nextCursor: null };
}

export async function purgeOldNotifications({ clock, repositories }: AppContext): Promise<void> {
  await repositories.notifications.deleteNotificationsBefore(
    subDays(clock.now(), NOTIFICATION_LIFETIME_DAYS),
  );
}
