import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useAdapters } from '../../../platform/AdaptersContext';
import type { CameraController } from '../hooks/useCamera';

const FOCUS_RING_DURATION_MS = 1000;

interface Point {
  x: number;
  y: number;
}

function FocusRing({ x, y }: Point): ReactElement {
  return (
    <View className="pointer-events-none absolute -ml-9 -mt-9" style={{ left: x, top: y }}>
      <Animated.View key={`${x},${y}`} entering={ZoomIn.duration(160)}>
        <View className="h-[72px] w-[72px] rounded-full border-2 border-white" />
      </Animated.View>
    </View>
  );
}

/** The live picture, with pinch to zoom and tap to focus. Fills its parent. */
export function Viewfinder({ camera }: { camera: CameraController }): ReactElement | null {
  const { Preview } = useAdapters().camera;
  const [focusPoint, setFocusPoint] = useState<Point | null>(null);
  const pinchStartZoomRef = useRef(1);

  useEffect(() => {
    if (!focusPoint) return;
    const timer = setTimeout(() => setFocusPoint(null), FOCUS_RING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [focusPoint]);

  if (!camera.previewProps) return null;

  const pinch = Gesture.Pinch()
    .withTestId('viewfinderPinch')
    .runOnJS(true)
    .onStart(() => {
      pinchStartZoomRef.current = camera.zoomFactor;
    })
    .onUpdate(({ scale }) => camera.setZoom(pinchStartZoomRef.current * scale));
  const tap = Gesture.Tap()
    .withTestId('viewfinderTap')
    .runOnJS(true)
    .onStart(({ x, y }) => {
      if (!camera.capabilities.canFocus) return;
      camera.focusAt({ x, y });
      setFocusPoint({ x, y });
    });

  return (
    <GestureDetector gesture={Gesture.Race(pinch, tap)}>
      <View collapsable={false} className="absolute inset-0">
        <Preview {...camera.previewProps} />
        {focusPoint && <FocusRing {...focusPoint} />}
        {camera.isTakingPhoto && <View className="absolute inset-0 bg-scrim" />}
      </View>
    </GestureDetector>
  );
}
