import type { Notification, Page } from '@samesky/contract';
import type { AxiosInstance } from 'axios';
import { t } from 'i18next';

import type { Adapters, DeviceAdapter, LocalNotification } from '../../../platform/adapters';
import type { AccountServices } from '../../../shared/session/AccountContext';

const PUSH_TOKEN_KEY = 'pushToken';

export async function registerPushToken(
  { accountStorage, http }: AccountServices,
  device: DeviceAdapter,
): Promise<void> {
  const token = (await accountStorage.getItem(PUSH_TOKEN_KEY)) ?? device.createUuid();
  await accountStorage.setItem(PUSH_TOKEN_KEY, token);
  await http.put('/push-token', { token });
}

/** Oldest first. The server returns each notification once. */
export async function fetchPendingNotifications(http: AxiosInstance): Promise<Notification[]> {
  const response = await http.get<Page<Notification>>('/notifications');
  return response.data.items.reverse();
}

/** The id is the path, so that a conversation has at most one displayed notification. */
export function toLocalNotification({
  type,
  sourceName,
  path,
  preview,
}: Notification): LocalNotification {
  const options = { ns: 'notifications', sourceName } as const;
  return {
    id: path,
    path,
    title: t(`title.${type}`, options),
    body: type === 'dmRequest' ? t('dmRequestBody', options) : preview || t('photoBody', options),
  };
}

export async function showPendingNotifications(
  http: AxiosInstance,
  { notifications }: Adapters,
): Promise<void> {
  for (const notification of await fetchPendingNotifications(http)) {
    await notifications.showNotification(toLocalNotification(notification));
  }
}
