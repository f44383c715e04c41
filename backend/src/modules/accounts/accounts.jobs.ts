import type { Job } from '../../jobs/scheduler';
import { resumeAccountDeletions } from './accountDeletion.service';

export const accountJobs: Job[] = [
  { name: 'resumeAccountDeletions', intervalSeconds: 300, run: resumeAccountDeletions },
];
