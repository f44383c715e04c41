import { useEffect, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { DayLabel } from './DayLabel';

const VISIBLE_DURATION_MS = 1200;

export interface FloatingDayHandle {
  showDay(timestamp: string | null): void;
}

/** Names the day while the user scrolls. It owns its state, so that the list does not render. */
export function FloatingDayLabel({ ref }: { ref: Ref<FloatingDayHandle> }): ReactElement {
  const [timestamp, setTimestamp] = useState<string | null>(null);
  useImperativeHandle(ref, () => ({ showDay: setTimestamp }), []);
  useEffect(() => {
    if (timestamp === null) return;
    const timer = setTimeout(() => setTimestamp(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [timestamp]);

  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 -top-1.5">
      {timestamp !== null && (
        <Animated.View entering={FadeIn} exiting={FadeOut}>
          <DayLabel timestamp={timestamp} />
        </Animated.View>
      )}
    </View>
  );
}
