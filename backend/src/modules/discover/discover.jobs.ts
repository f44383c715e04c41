import type { Job } from '../../jobs/scheduler';

export const discoverJobs: Job[] = [];
