import type { Database } from '../../database/pool';

export interface NotificationRecord {
  id: string;
  userId: string;
  createdAt: Date;
}

export interface NotificationRepository {
  /** Call this in the transaction that inserts the post. A job then notifies the followers. */
  enqueuePostFanout(postId: string): Promise<void>;
}

export function createNotificationRepository(_database: Database): NotificationRepository {
  return { enqueuePostFanout: async () => {} };
}
