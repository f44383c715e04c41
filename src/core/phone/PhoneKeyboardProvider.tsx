import type { ReactElement, ReactNode } from 'react';
import { KeyboardProvider, useKeyboardState } from 'react-native-keyboard-controller';

import { KeyboardVisibilityContext } from '../../shared/hooks/useIsKeyboardVisible';

export function PhoneKeyboardProvider({ children }: { children: ReactNode }): ReactElement {
  const isVisible = useKeyboardState(state => state.isVisible);
  return (
    <KeyboardProvider>
      <KeyboardVisibilityContext value={isVisible}>{children}</KeyboardVisibilityContext>
    </KeyboardProvider>
  );
}
