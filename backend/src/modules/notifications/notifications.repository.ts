import type { Database } from '../../database/pool';

export interface NotificationRecord {
  id: string;
  userId: string;
  createdAt: Date;
}

export interface NotificationRepository {}

export function createNotificationRepository(_database: Database): NotificationRepository {
  return {};
}
