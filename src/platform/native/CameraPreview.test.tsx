import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, type CameraDevice } from 'react-native-vision-camera';

import type { CameraHandle, CameraPosition, CameraPreviewProps } from '../adapters';
import { CameraPreview } from './CameraPreview';

const BACK_DEVICE = { hasFlash: true, supportsFocusMetering: true, minZoom: 0.5, maxZoom: 120 };
const FRONT_DEVICE = { hasFlash: false, supportsFocusMetering: false, minZoom: 0, maxZoom: 0 };

const mockCapturePhoto = jest.fn(async () => ({ filePath: '/cache/photo.jpg' }));
let mockDevices: Partial<Record<CameraPosition, Partial<CameraDevice>>>;

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  usePhotoOutput: () => ({ capturePhotoToFile: mockCapturePhoto }),
  VisionCamera: {
    createDeviceFactory: async () => ({
      getDefaultCamera: (position: CameraPosition) => mockDevices[position],
    }),
  },
}));

async function renderPreview(overrides: Partial<CameraPreviewProps> = {}) {
  const props = { ref: createRef<CameraHandle>(), onReady: jest.fn(), onUnavailable: jest.fn() };
  await renderAsync(<CameraPreview position="back" isActive {...props} {...overrides} />);
  return props;
}

beforeEach(() => {
  mockDevices = { back: BACK_DEVICE, front: FRONT_DEVICE };
});

test('reports the capabilities once the session is configured', async () => {
  const { onReady } = await renderPreview();

  fireEvent(screen.UNSAFE_getByType(Camera), 'configured');

  expect(onReady.mock.calls).toEqual([
    [{ hasFlash: true, canFlip: true, canFocus: true, minZoom: 0.5, maxZoom: 8 }],
  ]);
});

test('reports an unknown zoom range as no zoom', async () => {
  const { onReady } = await renderPreview({ position: 'front' });

  fireEvent(screen.UNSAFE_getByType(Camera), 'configured');

  expect(onReady).toHaveBeenCalledWith(expect.objectContaining({ minZoom: 1, maxZoom: 1 }));
});

test('falls back to the only camera', async () => {
  mockDevices = { front: FRONT_DEVICE };

  await renderPreview({ position: 'back' });

  expect(screen.UNSAFE_getByType(Camera).props.device).toBe(FRONT_DEVICE);
});

test('is unavailable on a device without a camera', async () => {
  mockDevices = {};

  const { onUnavailable } = await renderPreview();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('is unavailable when the session fails', async () => {
  const { onUnavailable } = await renderPreview();

  fireEvent(screen.UNSAFE_getByType(Camera), 'error', new Error('Camera is disabled'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('has no camera session while inactive', async () => {
  await renderPreview({ isActive: false });

  expect(screen.UNSAFE_queryByType(Camera)).toBeNull();
});

test('returns the photo as a file URI', async () => {
  const { ref } = await renderPreview();

  expect(await ref.current?.takePhoto('off')).toBe('file:///cache/photo.jpg');
});

test.each([
  ['back', 'on'],
  ['front', 'off'],
] as const)('uses the flash only if the %s camera has one', async (position, flashMode) => {
  const { ref } = await renderPreview({ position });

  await ref.current?.takePhoto('on');

  expect(mockCapturePhoto).toHaveBeenLastCalledWith({ flashMode }, {});
});
