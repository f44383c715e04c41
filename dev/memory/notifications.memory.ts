import { remove } from 'es-toolkit';

import type {
  NotificationRecord,
  NotificationRepository,
} from '../../backend/src/modules/notifications/notifications.repository';
import { hasBlocked } from './blocks.memory';
import type { MemoryTables } from './memoryTables';
import { createMemoryRecipientRepository } from './recipients.memory';

function isStillVisible(
  tables: MemoryTables,
  { messageId, postId, sourceName, userId }: NotificationRecord,
): boolean {
  if (postId) {
    const post = tables.posts.find(({ id }) => id === postId);
    return tables.follows.some(row => row.channelId === post?.channelId && row.userId === userId);
  }
  const sourceUser = tables.users.find(({ username }) => username === sourceName);
  if (sourceUser && hasBlocked(tables, userId, sourceUser.id)) return false;
  return !messageId || tables.messages.some(({ id, deletedAt }) => id === messageId && !deletedAt);
}

export function createMemoryNotificationRepository(tables: MemoryTables): NotificationRepository {
  const registeredSessionIds = new Set<string>();
  return {
    ...createMemoryRecipientRepository(tables),

    upsertPushToken: async ({ sessionId }) => void registeredSessionIds.add(sessionId),

    async upsertNotifications(notifications) {
      for (const notification of notifications) {
        const sessions = tables.sessions.filter(
          ({ id, userId }) => userId === notification.userId && registeredSessionIds.has(id),
        );
        for (const { id: sessionId } of sessions) {
          remove(
            tables.notifications,
            row => row.sessionId === sessionId && row.path === notification.path,
          );
          tables.notifications.push({ ...notification, sessionId });
        }
      }
    },

    takeNotifications: async (sessionId, _userId, limit) =>
      remove(tables.notifications, row => row.sessionId === sessionId)
        .filter(notification => isStillVisible(tables, notification))
        .slice(-limit)
        .reverse(),

    async deleteNotification(sessionId, notificationId) {
      remove(tables.notifications, row => row.sessionId === sessionId && row.id === notificationId);
    },

    async deleteNotificationsBefore(time) {
      remove(tables.notifications, row => row.createdAt < time);
    },
  };
}
