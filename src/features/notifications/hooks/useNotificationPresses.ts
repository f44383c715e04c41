import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '../../../platform/AdaptersContext';

/** Opens the target of a tapped notification. Call it only once navigation is ready. */
export function useNotificationPresses(): void {
  const { crashReports, notifications } = useAdapters();
  const linkTo = useLinkTo();
  const openPath = useEffectEvent((path: string | null) => {
    if (path) linkTo(path);
  });

  useEffect(() => {
    notifications.getInitialPath().then(openPath, crashReports.reportError);
    return notifications.subscribeToPresses(openPath);
  }, [crashReports, notifications]);
}
