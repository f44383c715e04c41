import type { Shell } from '../src/shared/shell/ShellContext';
import { ActionsTrigger } from './input/ActionsTrigger';
import { ImageDropTarget } from './input/ImageDropTarget';
import { SubmitOnEnter } from './input/SubmitOnEnter';
import { BrowserKeyboardAvoider } from './layout/BrowserKeyboardAvoider';
import { PaneNavigator } from './navigation/PaneNavigator';
import { BrowserOverlay } from './overlays/BrowserOverlay';

export const BROWSER_SHELL: Required<Shell> = {
  RootStack: PaneNavigator,
  // Each change of tab becomes an entry in the browser's history.
  tabBackBehavior: 'fullHistory',
  Overlay: BrowserOverlay,
  KeyboardAvoider: BrowserKeyboardAvoider,
  ActionsTrigger,
  ImageDropTarget,
  SubmitOnEnter,
};
