import { type PermissionStatus, VisionCamera } from 'react-native-vision-camera';

import { createCameraAdapter } from './camera';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

function setCameraStatus(cameraPermissionStatus: PermissionStatus): void {
  Object.assign(VisionCamera, { cameraPermissionStatus });
}

test.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'blocked'],
  ['restricted', 'blocked'],
] as const)('reports the camera status %s as %s', async (status, expected) => {
  setCameraStatus(status);

  expect(await createCameraAdapter().getPermission()).toBe(expected);
});

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'denied'],
  ['denied', 'blocked'],
] as const)('reports a request that ends in %s as %s', async (status, expected) => {
  setCameraStatus('not-determined');
  jest.mocked(VisionCamera.requestCameraPermission).mockImplementation(async () => {
    setCameraStatus(status);
    return status === 'authorized';
  });

  expect(await createCameraAdapter().requestPermission()).toBe(expected);
});
