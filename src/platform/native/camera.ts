import type { PermissionStatus as SystemStatus } from 'react-native-permissions';
import { type PermissionStatus as CameraStatus, VisionCamera } from 'react-native-vision-camera';

import type { CameraAdapter } from '../adapters';
import { CameraPreview } from './CameraPreview';
import { createPermissionAdapter } from './permissions';

const SYSTEM_STATUSES: Record<CameraStatus, SystemStatus> = {
  authorized: 'granted',
  'not-determined': 'denied',
  denied: 'blocked',
  restricted: 'blocked',
};

async function checkStatus(): Promise<SystemStatus> {
  return SYSTEM_STATUSES[VisionCamera.cameraPermissionStatus];
}

async function requestStatus(): Promise<SystemStatus> {
  await VisionCamera.requestCameraPermission();
  return checkStatus();
}

export function createCameraAdapter(): CameraAdapter {
  return { ...createPermissionAdapter({ checkStatus, requestStatus }), Preview: CameraPreview };
}
