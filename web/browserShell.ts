import type { Shell } from '../src/shared/shell/ShellContext';
import { ActionsTrigger } from './input/ActionsTrigger';
import { ImageDropTarget } from './input/ImageDropTarget';
import { SubmitOnEnter } from './input/SubmitOnEnter';
import { BrowserKeyboardAvoider } from './layout/BrowserKeyboardAvoider';
import { isWideWindow } from './mediaQueries';
import { PaneNavigator } from './navigation/PaneNavigator';
import { findMainIndex } from './navigation/routeRelations';
import { BrowserOverlay } from './overlays/BrowserOverlay';

export const BROWSER_SHELL: Shell = {
  RootStack: PaneNavigator,
  // Each change of tab becomes an entry in the browser's history.
  tabBackBehavior: 'fullHistory',
  findMainRoute: routes => routes.at(isWideWindow() ? findMainIndex(routes) : -1),
  Overlay: BrowserOverlay,
  KeyboardAvoider: BrowserKeyboardAvoider,
  ActionsTrigger,
  ImageDropTarget,
  SubmitOnEnter,
};
