import type { PermissionAdapter, PermissionStatus } from '../../../src/platform/adapters';

export interface FakePermission {
  status: PermissionStatus;
  /** What the user answers to a request. */
  answer: PermissionStatus;
  requestCount: number;
}

export interface FakePermissionAdapter extends PermissionAdapter {
  permission: FakePermission;
}

export function createFakePermissionAdapter(status: PermissionStatus): FakePermissionAdapter {
  const permission: FakePermission = { status, answer: 'granted', requestCount: 0 };
  return {
    permission,
    getPermission: async () => permission.status,
    async requestPermission() {
      permission.requestCount += 1;
      if (permission.status === 'undetermined' || permission.status === 'denied') {
        permission.status = permission.answer;
      }
      return permission.status;
    },
  };
}
