import type { Job } from '../../jobs/scheduler';

export const notificationJobs: Job[] = [];
