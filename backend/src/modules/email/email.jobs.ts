import type { Job } from '../../jobs/scheduler';
import { deleteExpiredCodes } from './emailCodes.service';

export const emailJobs: Job[] = [
  { name: 'deleteExpiredCodes', intervalSeconds: 300, run: deleteExpiredCodes },
];
