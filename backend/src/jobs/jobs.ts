import { accountJobs } from '../modules/accounts/accounts.jobs';
import { captureJobs } from '../modules/captures/captures.jobs';
import { discoverJobs } from '../modules/discover/discover.jobs';
import { emailJobs } from '../modules/email/email.jobs';
import { imageJobs } from '../modules/images/images.jobs';
import { moderationJobs } from '../modules/moderation/moderation.jobs';
import { notificationJobs } from '../modules/notifications/notifications.jobs';
import { selfieJobs } from '../modules/selfie/selfie.jobs';
import type { Job } from './scheduler';

export const JOBS: Job[] = [
  ...accountJobs,
  ...captureJobs,
  ...discoverJobs,
  ...emailJobs,
  ...moderationJobs,
  ...notificationJobs,
  ...selfieJobs,
  ...imageJobs,
];
