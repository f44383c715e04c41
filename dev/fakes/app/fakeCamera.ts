import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type {
  CameraAdapter,
  CameraPosition,
  CameraPreviewProps,
  FlashMode,
} from '../../../src/platform/adapters';
import { createFakePhoto } from './fakeImages';
import { createFakePermissionAdapter, type FakePermissionAdapter } from './fakePermission';

interface FakeCameraState {
  isAvailable: boolean;
  /** Null while no preview is running. */
  activePosition: CameraPosition | null;
  /** One entry per photo. */
  flashModes: FlashMode[];
  focusPoints: { x: number; y: number }[];
  zoomFactor: number;
}

export interface FakeCamera extends CameraAdapter, FakePermissionAdapter {
  state: FakeCameraState;
}

export function createFakeCamera(): FakeCamera {
  const state: FakeCameraState = {
    isAvailable: true,
    activePosition: null,
    flashModes: [],
    focusPoints: [],
    zoomFactor: 1,
  };

  function Preview({ ref, position, isActive, onReady, onUnavailable }: CameraPreviewProps): null {
    useImperativeHandle(ref, () => ({
      takePhoto(flashMode) {
        state.flashModes.push(flashMode);
        return createFakePhoto();
      },
      focusAt(point) {
        state.focusPoints.push(point);
      },
      setZoom(zoomFactor) {
        state.zoomFactor = zoomFactor;
      },
    }));

    const reportStart = useEffectEvent(() => {
      if (state.isAvailable)
        onReady({ hasFlash: true, canFlip: true, canFocus: true, minZoom: 1, maxZoom: 8 });
      else onUnavailable();
    });
    useEffect(() => {
      if (!isActive) return;
      state.activePosition = position;
      reportStart();
      return () => {
        state.activePosition = null;
      };
    }, [isActive, position]);
    return null;
  }

  return { ...createFakePermissionAdapter('granted'), Preview, state };
}
