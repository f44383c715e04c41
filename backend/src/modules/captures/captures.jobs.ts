import type { Job } from '../../jobs/scheduler';
import { purgeExpiredCaptures } from './captures.service';

export const captureJobs: Job[] = [
  { name: 'purgeExpiredCaptures', intervalSeconds: 300, run: purgeExpiredCaptures },
];
