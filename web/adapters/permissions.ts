import type { PermissionAdapter, PermissionStatus } from '../../src/platform/adapters';

async function queryPermissionState(name: PermissionName): Promise<PermissionState> {
  try {
    return (await navigator.permissions.query({ name })).state;
  } catch {
    // Browsers throw for a `name` that they do not support, such as `camera` before Firefox 132.
    return 'prompt';
  }
}

/**
 * Browsers prompt when a feature is first used; `requestAccess` uses it and resolves to whether the
 * user allowed it. Safari and Firefox still report `prompt` after a one-time answer, so the answer
 * is cached until the page unloads.
 */
export function createPermissionAdapter(
  name: PermissionName,
  requestAccess: () => Promise<boolean>,
): PermissionAdapter {
  let cachedStatus: PermissionStatus = 'undetermined';

  async function getPermission(): Promise<PermissionStatus> {
    const state = await queryPermissionState(name);
    if (state === 'prompt') return cachedStatus;
    return state === 'granted' ? 'granted' : 'blocked';
  }

  return {
    getPermission,
    async requestPermission() {
      cachedStatus = (await requestAccess()) ? 'granted' : 'denied';
      return getPermission();
    },
  };
}
