import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { CameraPreviewProps } from '../../src/platform/adapters';
import { countCameras, openCameraStream, stopStream } from './cameraStream';
import { encodeJpeg } from './encodeJpeg';

export function CameraPreview({
  ref,
  position,
  isActive,
  onReady,
  onUnavailable,
}: CameraPreviewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    const { signal } = controller;

    function attachStream(stream: MediaStream): void {
      if (signal.aborted || !videoRef.current) {
        stopStream(stream);
        return;
      }
      signal.addEventListener('abort', () => stopStream(stream));
      stream.getVideoTracks()[0]?.addEventListener('ended', () => reportUnavailable(), { signal });
      videoRef.current.srcObject = stream;
    }

    openCameraStream(position).then(attachStream, () => {
      if (!signal.aborted) reportUnavailable();
    });
    return () => controller.abort();
  }, [isActive, position]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current;
      if (!video?.videoWidth) throw new Error('takePhoto was called before the first video frame');
      return URL.createObjectURL(await encodeJpeg(video, video.videoWidth, video.videoHeight));
    },
    // The reported capabilities exclude focus and zoom.
    focusAt() {},
    setZoom() {},
  }));

  async function reportCapabilities(): Promise<void> {
    const canFlip = (await countCameras()) > 1;
    onReady({ hasFlash: false, canFlip, canFocus: false, minZoom: 1, maxZoom: 1 });
  }

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={reportCapabilities}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: position === 'front' ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
