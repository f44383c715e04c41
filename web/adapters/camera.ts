import type { CameraAdapter } from '../../src/platform/adapters';
import { CameraPreview } from './CameraPreview';
import { openCameraStream, stopStream } from './cameraStream';
import { createPermissionAdapter } from './permissions';

async function requestCameraAccess(): Promise<boolean> {
  try {
    stopStream(await openCameraStream('back'));
    return true;
  } catch (error) {
    // A missing or busy camera is not a refusal; the preview reports it through `onUnavailable`.
    return !(error instanceof DOMException && error.name === 'NotAllowedError');
  }
}

export function createCameraAdapter(): CameraAdapter {
  return { ...createPermissionAdapter('camera', requestCameraAccess), Preview: CameraPreview };
}
