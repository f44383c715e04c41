import type { Job } from '../../jobs/scheduler';

export const emailJobs: Job[] = [];
