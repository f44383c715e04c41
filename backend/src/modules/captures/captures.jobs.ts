import type { Job } from '../../jobs/scheduler';

export const captureJobs: Job[] = [];
