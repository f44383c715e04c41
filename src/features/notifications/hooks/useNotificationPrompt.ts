import { useCallback } from 'react';

import { useAdapters } from '../../../platform/AdaptersContext';
import { useAccountServices } from '../../../shared/session/AccountContext';

// Android reports a refused permission as undetermined after a restart, so the app remembers.
const WAS_REQUESTED_KEY = 'wasNotificationPermissionRequested';

/** The returned function asks for permission, once. Call it after an action that invites replies. */
export function useNotificationPrompt(): () => void {
  const { crashReports, notifications } = useAdapters();
  const { accountStorage } = useAccountServices();

  return useCallback(() => {
    async function requestPermissionOnce(): Promise<void> {
      if (await accountStorage.getItem(WAS_REQUESTED_KEY)) return;
      await accountStorage.setItem(WAS_REQUESTED_KEY, 'true');
      if ((await notifications.getPermission()) === 'undetermined')
        await notifications.requestPermission();
    }
    requestPermissionOnce().catch(crashReports.reportError);
  }, [accountStorage, crashReports, notifications]);
}
