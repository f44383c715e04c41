import { subHours } from 'date-fns/subHours';
import { chunk } from 'es-toolkit';

import type { AppContext } from '../../context';
import type { Job } from '../../jobs/scheduler';

/** A send waits for its chat's row, so each statement locks only a few rows. */
const UPDATE_BATCH_SIZE = 50;

async function refreshChatActivity({ clock, repositories }: AppContext): Promise<void> {
  const activities = await repositories.discover.listChangedActivity(subHours(clock.now(), 24));
  for (const batch of chunk(activities, UPDATE_BATCH_SIZE)) {
    await repositories.discover.updateActivity(batch);
  }
}

export const discoverJobs: Job[] = [
  { name: 'refreshChatActivity', intervalSeconds: 5 * 60, run: refreshChatActivity },
];
