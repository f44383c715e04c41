import { createContext, useContext } from 'react';

/** Only the phone app provides it, because browsers do not report an on-screen keyboard. */
export const KeyboardVisibilityContext = createContext(false);

export function useIsKeyboardVisible(): boolean {
  return useContext(KeyboardVisibilityContext);
}
