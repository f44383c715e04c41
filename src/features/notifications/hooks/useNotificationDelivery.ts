import type { Notification } from '@samesky/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '../../../platform/AdaptersContext';
import { useSocketEvent } from '../../../shared/api/useSocketEvent';
import { useAccountServices } from '../../../shared/session/AccountContext';
import {
  fetchPendingNotifications,
  registerPushToken,
  toLocalNotification,
} from '../services/notificationService';
import { useVisiblePaths } from './useVisiblePaths';

/** Displays notifications while the app runs, except those for a visible screen. */
export function useNotificationDelivery(): void {
  const { crashReports, device, notifications } = useAdapters();
  const services = useAccountServices();
  const visiblePaths = useVisiblePaths();

  function displayNotification(notification: Notification): void {
    if (visiblePaths.includes(notification.path)) return;
    notifications
      .showNotification(toLocalNotification(notification))
      .catch(crashReports.reportError);
  }

  // A failure needs no message: the next connection tries again.
  const catchUp = useMutation({
    async mutationFn() {
      await registerPushToken(services, device);
      return fetchPendingNotifications(services.http);
    },
    meta: { showsOwnError: true },
  });

  useSocketEvent('connect', () => {
    catchUp.mutate(undefined, { onSuccess: pending => pending.forEach(displayNotification) });
  });
  useSocketEvent('notification.new', notification => {
    services.socket.emit('notification.received', { notificationId: notification.id });
    displayNotification(notification);
  });
  useEffect(() => {
    for (const path of visiblePaths) {
      notifications.dismissNotification(path).catch(crashReports.reportError);
    }
  }, [crashReports, notifications, visiblePaths]);
}
