import type { DeviceSession } from '@samesky/contract';

import type { SessionSummary } from './sessions.repository';

export function toDeviceSession(
  { id, deviceName, createdAt }: SessionSummary,
  currentSessionId: string,
): DeviceSession {
  return { id, deviceName, isCurrent: id === currentSessionId, createdAt: createdAt.toISOString() };
}
