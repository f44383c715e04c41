import './i18n/i18n';

import { showPendingNotifications } from '../features/notifications';
import type { Adapters } from '../platform/adapters';
import { createHttpClient } from '../shared/api/httpClient';
import { readStoredSession } from '../shared/session/sessionStore';

/** The system calls this from time to time while the app is closed. No component is mounted. */
export async function runBackgroundFetch(adapters: Adapters): Promise<void> {
  const session = await readStoredSession(adapters.storage);
  if (!session) return;
  await showPendingNotifications(
    createHttpClient(adapters.serverUrl, () => session.token),
    adapters,
  );
}
