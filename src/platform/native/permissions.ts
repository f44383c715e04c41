import type { PermissionStatus as SystemStatus } from 'react-native-permissions';

import type { PermissionAdapter, PermissionStatus } from '../adapters';

const PERMISSION_STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

interface SystemPermission {
  checkStatus(): Promise<SystemStatus>;
  requestStatus(): Promise<SystemStatus>;
}

/**
 * A check reports `denied` also for a permission that was never requested and, on Android, for a
 * blocked one. Only a request distinguishes them, so its result is cached until the app exits.
 */
export function createPermissionAdapter(permission: SystemPermission): PermissionAdapter {
  let deniedStatus: PermissionStatus = 'undetermined';
  return {
    async getPermission() {
      const status = PERMISSION_STATUSES[await permission.checkStatus()];
      return status === 'denied' ? deniedStatus : status;
    },
    async requestPermission() {
      const status = PERMISSION_STATUSES[await permission.requestStatus()];
      deniedStatus = status === 'granted' ? 'undetermined' : status;
      return status;
    },
  };
}
