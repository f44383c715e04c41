import type { Job } from '../../jobs/scheduler';
import { endAbandonedMatches } from './selfieMatch.service';
import { expireWaitingEntries } from './selfieQueue.service';

/** The timeouts are jobs over stored times, so that they outlive the instance that started them. */
export const selfieJobs: Job[] = [
  { name: 'expireWaitingEntries', intervalSeconds: 1, run: expireWaitingEntries },
  { name: 'endAbandonedMatches', intervalSeconds: 2, run: endAbandonedMatches },
];
