import { useState } from 'react';
import type { ImageSize, LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

interface ZoomGestures {
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom(): void;
  measureViewport(event: LayoutChangeEvent): void;
}

/** Pinch, pan and double tap. A vertical swipe on the unzoomed image calls `onDismiss`. */
export function useZoomGestures(
  imageSize: ImageSize | undefined,
  onDismiss: () => void,
): ZoomGestures {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const aspectRatio = imageSize ? imageSize.width / imageSize.height : 1;
  const fittedWidth = Math.min(viewport.width, viewport.height * aspectRatio);
  const fittedHeight = fittedWidth / aspectRatio;

  /** The image moves only as far as it extends beyond the viewport. */
  function animateTo(targetScale: number, targetX: number, targetY: number): void {
    'worklet';
    const maxX = Math.max(0, (fittedWidth * targetScale - viewport.width) / 2);
    const maxY = Math.max(0, (fittedHeight * targetScale - viewport.height) / 2);
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(targetX, -maxX, maxX)));
    offsetY.set(withTiming(clamp(targetY, -maxY, maxY)));
    scheduleOnRN(setIsZoomed, targetScale > 1);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const growth = newScale / scale.get() - 1;
      // The point between the fingers stays where it is.
      offsetX.set(offsetX.get() + (offsetX.get() + viewport.width / 2 - focalX) * growth);
      offsetY.set(offsetY.get() + (offsetY.get() + viewport.height / 2 - focalY) * growth);
      scale.set(newScale);
    })
    .onEnd(() => animateTo(scale.get(), offsetX.get(), offsetY.get()));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationY }) => {
      const isSwipe = !isZoomed && scale.get() === 1 && Math.abs(translationY) > DISMISS_DISTANCE;
      if (isSwipe) scheduleOnRN(onDismiss);
      else animateTo(scale.get(), offsetX.get(), offsetY.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const growth = DOUBLE_TAP_SCALE - 1;
      if (scale.get() > 1) animateTo(1, 0, 0);
      else
        animateTo(
          DOUBLE_TAP_SCALE,
          (viewport.width / 2 - x) * growth,
          (viewport.height / 2 - y) * growth,
        );
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    zoomStyle,
    isZoomed,
    toggleZoom: () => animateTo(isZoomed ? 1 : DOUBLE_TAP_SCALE, 0, 0),
    measureViewport: ({ nativeEvent: { layout } }) =>
      setViewport({ width: layout.width, height: layout.height }),
  };
}
