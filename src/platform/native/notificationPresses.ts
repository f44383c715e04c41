import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { NotificationAdapter } from '../adapters';

type PressSource = Pick<NotificationAdapter, 'getInitialPath' | 'subscribeToPresses'>;

/** Notification ids are reused; `pressId` identifies one display, and therefore one press. */
export function createPressData(path: string): Notification['data'] {
  return { path, pressId: randomUUID() };
}

/**
 * Delivers each press once, through `getInitialPath` or the listeners. Notifee can report the press
 * that launches the app twice, as an event and as the initial notification, in either order.
 */
export function createPressSource(): PressSource {
  const listeners = new Set<(path: string) => void>();
  const claimedPressIds = new Set<unknown>();
  let pendingPath: string | null = null;

  function claimPath(notification: Notification | undefined): string | null {
    const { path, pressId } = notification?.data ?? {};
    if (typeof path !== 'string' || claimedPressIds.has(pressId)) return null;
    claimedPressIds.add(pressId);
    return path;
  }

  function takePendingPath(): string | null {
    const path = pendingPath;
    pendingPath = null;
    return path;
  }

  function handleEvent({ type, detail }: Event): void {
    const path = type === EventType.PRESS ? claimPath(detail.notification) : null;
    if (path === null) return;
    if (listeners.size === 0) pendingPath = path;
    for (const listener of listeners) listener(path);
  }

  async function claimLaunchPath(): Promise<string | null> {
    // iOS always reports the press as an event; `getInitialNotification` is deprecated there.
    if (Platform.OS === 'ios') return null;
    const launch = await notifee.getInitialNotification();
    // Without `pressAction` it is an old intent, which Android replays when it restores the task.
    return launch?.pressAction ? claimPath(launch.notification) : null;
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    async getInitialPath() {
      const eventPath = takePendingPath();
      const launchPath = await claimLaunchPath();
      return launchPath ?? eventPath;
    },
    subscribeToPresses(listener) {
      listeners.add(listener);
      const path = takePendingPath();
      if (path !== null) listener(path);
      return () => listeners.delete(listener);
    },
  };
}
