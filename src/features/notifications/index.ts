// Scaffold: the agreed exports of this feature. Replace each with a re-export of its implementation.
import type { AxiosInstance } from 'axios';

import type { Adapters } from '../../platform/adapters';

export async function showPendingNotifications(
  _http: AxiosInstance,
  _adapters: Adapters,
): Promise<void> {}
/** The returned function asks for permission if it is undetermined. Call it after a follow, a DM request, an accept or a sent message. */
export function useNotificationPrompt(): () => void {
  return () => {};
}
export function useNotificationDelivery(): void {}
