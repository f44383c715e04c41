import type { Job } from '../../jobs/scheduler';
import { runPendingActions } from './moderationActions.service';
import { eraseExpiredEvidence } from './reports.service';

export const moderationJobs: Job[] = [
  { name: 'runModerationActions', intervalSeconds: 1, run: runPendingActions },
  { name: 'eraseExpiredEvidence', intervalSeconds: 3600, run: eraseExpiredEvidence },
];
