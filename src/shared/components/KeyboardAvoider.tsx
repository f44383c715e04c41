import type { ReactElement, ReactNode } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useBottomInset } from '../navigation/insets';

const KEYBOARD_GAP = 8;

/** Fills the screen down to its bottom edge, and ends above the keyboard or the home indicator. */
export function KeyboardAvoider({ children }: { children: ReactNode }): ReactElement {
  const bottomInset = useBottomInset();
  // `height` is the keyboard's vertical offset, which is negative while it is open.
  const { height } = useReanimatedKeyboardAnimation();
  const paddingStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, KEYBOARD_GAP - height.value),
  }));
  return <Animated.View style={[{ flex: 1 }, paddingStyle]}>{children}</Animated.View>;
}
