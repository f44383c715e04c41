import { useFocusEffect } from '@react-navigation/native';
import type { Capture } from '@samesky/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../platform/AdaptersContext';
import { showToast } from '../../../shared/components/Toast';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useHttp } from '../../../shared/session/AccountContext';
import { createCapture } from '../services/captureService';
import { setLatestPhoto } from '../store/latestPhotoStore';
import { captureKeys } from './captureKeys';
import type { CaptureLocation } from './useCaptureLocation';

interface PhotoReading {
  /** Stays set after a successful reading, so that the photo covers the screen transition. */
  frozenPhotoUri: string | null;
  isPending: boolean;
  error: Error | null;
  readPhoto(photoUri: string): void;
  cancelReading(): void;
}

/** Sends a photo to the labeler and opens the result. Leaving the screen cancels the request. */
export function usePhotoReading(captureLocation: CaptureLocation): PhotoReading {
  const { t } = useTranslation('capture');
  const { images } = useAdapters();
  const http = useHttp();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const [frozenPhotoUri, setFrozenPhotoUri] = useState<string | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  const { isPending, error, mutate, reset } = useMutation({
    async mutationFn(request: { photoUri: string; signal: AbortSignal }) {
      const position = await captureLocation.findPosition();
      return createCapture(http, images, { ...request, position });
    },
    onSuccess(capture) {
      queryClient.setQueryData(captureKeys.capture(capture.id), capture);
      void queryClient.invalidateQueries({ queryKey: captureKeys.recent() });
    },
    meta: { showsOwnError: true },
  });

  const abortRequest = useCallback(() => {
    reset();
    abortControllerRef.current?.abort();
  }, [reset]);

  useFocusEffect(
    useCallback(() => {
      setFrozenPhotoUri(null);
      return abortRequest;
    }, [abortRequest]),
  );

  function openResult({ id: captureId, inviteToken, lat }: Capture, photoUri: string): void {
    if (inviteToken) {
      navigation.navigate('Invite', { inviteToken });
      return;
    }
    if (captureLocation.isEnabled && lat === null) showToast(t('location.unavailable'), 'info');
    setLatestPhoto({ captureId, uri: photoUri });
    navigation.navigate('Suggestions', { captureId });
  }

  function readPhoto(photoUri: string): void {
    if (!navigation.isFocused()) return;
    setFrozenPhotoUri(photoUri);
    abortControllerRef.current = new AbortController();
    mutate(
      { photoUri, signal: abortControllerRef.current.signal },
      { onSuccess: capture => openResult(capture, photoUri) },
    );
  }

  function cancelReading(): void {
    abortRequest();
    setFrozenPhotoUri(null);
  }

  return { frozenPhotoUri, isPending, error, readPhoto, cancelReading };
}
