import { randomUUID } from 'node:crypto';

import { keyBy } from 'es-toolkit';

import { createBatcher } from '../../batcher';
import type { AppDependencies } from '../../context';
import { getUserRoom } from '../../realtime/rooms';
import type { NewNotification } from './notifications.repository';
import { toNotification } from './notifications.responses';
import type { PushGateway } from './pushGateway';

const MAX_BATCH_SIZE = 1000;

/**
 * Push without a vendor. A notification is stored for each registered device and sent to the
 * connected ones. It stays stored until the device confirms it or calls `GET /notifications`.
 */
export function createStoredPushGateway({
  clock,
  io,
  repositories,
}: Pick<AppDependencies, 'clock' | 'io' | 'repositories'>): PushGateway {
  const deliverNotification = createBatcher<NewNotification>(
    MAX_BATCH_SIZE,
    async notifications => {
      const latestByTarget = keyBy(notifications, ({ userId, path }) => `${userId} ${path}`);
      await repositories.notifications.upsertNotifications(Object.values(latestByTarget));
      for (const notification of notifications) {
        io.to(getUserRoom(notification.userId)).emit(
          'notification.new',
          toNotification(notification),
        );
      }
    },
  );

  return {
    register: token => repositories.notifications.upsertPushToken(token),
    send: (userId, payload) =>
      deliverNotification({ ...payload, id: randomUUID(), userId, createdAt: clock.now() }),
  };
}
