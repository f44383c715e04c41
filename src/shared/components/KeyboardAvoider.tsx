import type { ReactElement, ReactNode } from 'react';

import { useShell } from '../shell/ShellContext';

/** Fills the screen down to its bottom edge, and ends above the keyboard or the home indicator. */
export function KeyboardAvoider({ children }: { children: ReactNode }): ReactElement {
  const shell = useShell();
  return <shell.KeyboardAvoider>{children}</shell.KeyboardAvoider>;
}
