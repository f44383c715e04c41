import type { ReactElement } from 'react';

import { useCloseOnNavigation } from '../navigation/useCloseOnNavigation';
import { useShell, type OverlayProps } from '../shell/ShellContext';

/**
 * A modal layer that is open while it is mounted. Its children render at the app's root, above
 * the tab bar, so they cannot read a context that a screen provides.
 */
export function Overlay(overlayProps: OverlayProps): ReactElement {
  const shell = useShell();
  useCloseOnNavigation(overlayProps.onClose);
  return <shell.Overlay {...overlayProps} />;
}
