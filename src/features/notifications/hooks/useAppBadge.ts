import { useEffect } from 'react';

import { useAdapters } from '../../../platform/AdaptersContext';

export function useAppBadge(unreadCount: number): void {
  const { crashReports, notifications } = useAdapters();
  useEffect(() => {
    notifications.setBadgeCount(unreadCount).catch(crashReports.reportError);
  }, [crashReports, notifications, unreadCount]);
}
