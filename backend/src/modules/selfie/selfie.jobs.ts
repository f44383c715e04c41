import type { Job } from '../../jobs/scheduler';

export const selfieJobs: Job[] = [];
