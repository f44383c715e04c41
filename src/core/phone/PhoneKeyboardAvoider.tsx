import type { ReactElement, ReactNode } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useBottomInset } from '../../shared/navigation/insets';

export const KEYBOARD_GAP = 8;

export function PhoneKeyboardAvoider({ children }: { children: ReactNode }): ReactElement {
  const bottomInset = useBottomInset();
  // `height` is the keyboard's vertical offset, which is negative while it is open.
  const { height } = useReanimatedKeyboardAnimation();
  const paddingStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, KEYBOARD_GAP - height.value),
  }));
  return <Animated.View style={[{ flex: 1 }, paddingStyle]}>{children}</Animated.View>;
}
