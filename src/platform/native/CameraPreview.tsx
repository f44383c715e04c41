import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraRef,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraCapabilities, CameraPosition, CameraPreviewProps } from '../adapters';

/** Devices report digital zoom factors above 100, far beyond a usable photo. */
const MAX_ZOOM_FACTOR = 8;

type DevicesByPosition = Partial<Record<CameraPosition, CameraDevice>>;

async function loadDevices(): Promise<DevicesByPosition> {
  const factory = await VisionCamera.createDeviceFactory();
  const back = factory.getDefaultCamera('back');
  const front = factory.getDefaultCamera('front');
  if (!back && !front) throw new Error('The device has no camera');
  return { back, front };
}

function getCapabilities(device: CameraDevice, devices: DevicesByPosition): CameraCapabilities {
  return {
    hasFlash: device.hasFlash,
    canFlip: Boolean(devices.back && devices.front),
    canFocus: device.supportsFocusMetering,
    // Android reports 0 for an unknown zoom range.
    minZoom: device.minZoom || 1,
    maxZoom: Math.min(device.maxZoom || 1, MAX_ZOOM_FACTOR),
  };
}

/** A focus or zoom request rejects when a newer one replaces it or the session stops. */
function ignoreCancellation(): void {}

export function CameraPreview({
  ref,
  position,
  isActive,
  onReady,
  onUnavailable,
}: CameraPreviewProps): ReactElement | null {
  const cameraRef = useRef<CameraRef>(null);
  const [devices, setDevices] = useState<DevicesByPosition>({});
  const device = devices[position] ?? devices.back ?? devices.front;
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    loadDevices().then(setDevices, () => reportUnavailable());
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto(flashMode) {
      const settings = { flashMode: device?.hasFlash ? flashMode : 'off' };
      const { filePath } = await photoOutput.capturePhotoToFile(settings, {});
      return `file://${filePath}`;
    },
    focusAt(point) {
      cameraRef.current?.focusTo(point).catch(ignoreCancellation);
    },
    setZoom(zoomFactor) {
      cameraRef.current?.controller?.setZoom(zoomFactor).catch(ignoreCancellation);
    },
  }));

  // On Android, configuring one session unbinds every other. An inactive `Camera` that stayed
  // mounted on another tab would never show a picture again.
  if (!device || !isActive) return null;
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive
      resizeMode="cover"
      // The default Android SurfaceView ignores rounded corners and transforms.
      implementationMode="compatible"
      // `onStarted` does not fire when iOS switches the camera of a running session.
      onConfigured={() => onReady(getCapabilities(device, devices))}
      onError={() => onUnavailable()}
    />
  );
}
