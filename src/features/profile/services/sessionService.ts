import type { DeviceSession, Page } from '@samesky/contract';
import type { AxiosInstance } from 'axios';

import { hasErrorCode } from '../../../shared/api/apiError';

export async function fetchSessions(
  http: AxiosInstance,
  cursor?: string,
): Promise<Page<DeviceSession>> {
  return (await http.get<Page<DeviceSession>>('/sessions', { params: { cursor } })).data;
}

export async function revokeSession(http: AxiosInstance, sessionId: string): Promise<void> {
  await http.delete(`/sessions/${sessionId}`);
}

export async function revokeCurrentSession(http: AxiosInstance): Promise<void> {
  try {
    await http.delete('/sessions/current');
  } catch (error) {
    // The server refuses every request of a suspended user, who must still be able to sign out.
    if (!hasErrorCode(error, 'ACCOUNT_SUSPENDED')) throw error;
  }
}
