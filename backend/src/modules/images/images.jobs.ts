import type { Job } from '../../jobs/scheduler';
import { purgeUnusedImages } from './images.service';

export const imageJobs: Job[] = [
  { name: 'purgeUnusedImages', intervalSeconds: 60, run: purgeUnusedImages },
];
