import type { NotificationRepository } from '../../backend/src/modules/notifications/notifications.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryNotificationRepository(_tables: MemoryTables): NotificationRepository {
  return { enqueuePostFanout: async () => {} };
}
