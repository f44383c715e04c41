import type { PermissionStatus as SystemStatus } from 'react-native-permissions';

import { createPermissionAdapter } from './permissions';

function createTestPermission(checkedStatus: SystemStatus, requestedStatus = checkedStatus) {
  const checkStatus = jest.fn(async () => checkedStatus);
  const requestStatus = async () => requestedStatus;
  return { checkStatus, permission: createPermissionAdapter({ checkStatus, requestStatus }) };
}

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
] as const)('reports the system status %s as %s before a request', async (status, expected) => {
  const { permission } = createTestPermission(status);

  expect(await permission.getPermission()).toBe(expected);
});

test.each(['denied', 'blocked'] as const)('remembers that a request was %s', async status => {
  const { permission } = createTestPermission('denied', status);

  await permission.requestPermission();

  expect(await permission.getPermission()).toBe(status);
});

test('reports a permission that was granted in the settings after it was blocked', async () => {
  const { checkStatus, permission } = createTestPermission('denied', 'blocked');
  await permission.requestPermission();

  checkStatus.mockResolvedValue('granted');

  expect(await permission.getPermission()).toBe('granted');
});

test('reports an expired one-time grant as undetermined', async () => {
  const { permission } = createTestPermission('denied', 'granted');

  await permission.requestPermission();

  expect(await permission.getPermission()).toBe('undetermined');
});
