import type { Job } from '../../jobs/scheduler';
import { purgeOldNotifications } from './notifications.service';
import { notifyFollowersOfPosts } from './postNotifications.service';

export const notificationJobs: Job[] = [
  { name: 'notifyFollowersOfPosts', intervalSeconds: 1, run: notifyFollowersOfPosts },
  { name: 'purgeOldNotifications', intervalSeconds: 3600, run: purgeOldNotifications },
];
