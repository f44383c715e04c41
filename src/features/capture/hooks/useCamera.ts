import { useIsFocused } from '@react-navigation/native';
import { IMAGE_MAX_EDGE } from '@samesky/contract';
import { clamp, round } from 'es-toolkit/math';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  CameraCapabilities,
  CameraHandle,
  CameraPosition,
  CameraPreviewProps,
  FlashMode,
} from '../../../platform/adapters';
import { useAdapters } from '../../../platform/AdaptersContext';
import { showErrorToast, showToast } from '../../../shared/components/Toast';
import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import { usePermission } from '../../../shared/hooks/usePermission';

const NEXT_FLASH_MODES: Record<FlashMode, FlashMode> = { off: 'auto', auto: 'on', on: 'off' };

const NO_CAPABILITIES: CameraCapabilities = {
  hasFlash: false,
  canFlip: false,
  canFocus: false,
  minZoom: 1,
  maxZoom: 1,
};

export interface CameraController {
  /** Why no preview can be shown, if that is so. */
  failure: 'denied' | 'blocked' | 'unavailable' | null;
  /** Null while no preview may be mounted. */
  previewProps: CameraPreviewProps | null;
  capabilities: CameraCapabilities;
  flashMode: FlashMode;
  zoomFactor: number;
  isReady: boolean;
  isTakingPhoto: boolean;
  /** Requests the permission again, or restarts an unavailable camera. */
  retryAccess(): void;
  cycleFlashMode(): void;
  flipCamera(): void;
  focusAt: CameraHandle['focusAt'];
  setZoom(zoomFactor: number): void;
  /** Resolves to the URI of the resized photo, or to null after telling the user of a failure. */
  takePhoto(): Promise<string | null>;
}

/** Requests the permission on first use, and runs the camera only while its screen is visible. */
export function useCamera(initialPosition: CameraPosition): CameraController {
  const { t } = useTranslation('capture');
  const { haptics, images } = useAdapters();
  const { status, requestPermission } = usePermission('camera');
  const isFocused = useIsFocused();
  const isActive = useIsScreenVisible();
  const handleRef = useRef<CameraHandle>(null);
  const [position, setPosition] = useState(initialPosition);
  const [capabilities, setCapabilities] = useState(NO_CAPABILITIES);
  const [sessionState, setSessionState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [flashMode, setFlashMode] = useState<FlashMode>('off');
  const [zoomFactor, setZoomFactor] = useState(1);
  const [isTakingPhoto, setIsTakingPhoto] = useState(false);

  function retryAccess(): void {
    if (status === 'granted') setSessionState('starting');
    else requestPermission().catch(showErrorToast);
  }

  // This depends on focus and not on visibility: Android's prompt itself backgrounds the app.
  const requestOnFirstUse = useEffectEvent(retryAccess);
  useEffect(() => {
    if (isFocused && status === 'undetermined') requestOnFirstUse();
  }, [isFocused, status]);

  // Each of these changes ends the camera session. The preview reports the next one.
  useEffect(() => () => setSessionState('starting'), [isActive, position, status]);

  function handleReady(newCapabilities: CameraCapabilities): void {
    setCapabilities(newCapabilities);
    setZoomFactor(1);
    setSessionState('ready');
  }

  function setZoom(requestedFactor: number): void {
    const newFactor = clamp(requestedFactor, capabilities.minZoom, capabilities.maxZoom);
    handleRef.current?.setZoom(newFactor);
    setZoomFactor(round(newFactor, 1));
  }

  async function takePhoto(): Promise<string | null> {
    if (!handleRef.current) return null;
    haptics.playEffect('impact');
    setIsTakingPhoto(true);
    try {
      const uri = await handleRef.current.takePhoto(flashMode);
      return (await images.resizeImage(uri, IMAGE_MAX_EDGE)).uri;
    } catch {
      showToast(t('camera.photoFailed'), 'error');
      return null;
    } finally {
      setIsTakingPhoto(false);
    }
  }

  function getFailure(): CameraController['failure'] {
    if (status === 'denied' || status === 'blocked') return status;
    return sessionState === 'failed' ? 'unavailable' : null;
  }

  const previewProps: CameraPreviewProps = {
    ref: handleRef,
    position,
    isActive,
    onReady: handleReady,
    onUnavailable: () => setSessionState('failed'),
  };
  return {
    failure: getFailure(),
    previewProps: status === 'granted' && sessionState !== 'failed' ? previewProps : null,
    capabilities,
    flashMode,
    zoomFactor,
    isReady: sessionState === 'ready',
    isTakingPhoto,
    retryAccess,
    cycleFlashMode: () => setFlashMode(NEXT_FLASH_MODES[flashMode]),
    flipCamera: () => setPosition(position === 'back' ? 'front' : 'back'),
    focusAt: point => handleRef.current?.focusAt(point),
    setZoom,
    takePhoto,
  };
}
