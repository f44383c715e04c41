import type { Route, TabRouterOptions } from '@react-navigation/native';
import {
  createContext,
  useContext,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';

export interface ScreenLayoutProps {
  route: { name: string; params?: object };
  children: ReactElement;
}

export interface RootStackProps {
  /** `Screen` elements. */
  children: ReactNode;
  screenLayout(layoutProps: ScreenLayoutProps): ReactElement;
}

export interface SurfaceProps {
  children: ReactNode;
  /** Called when the user dismisses the overlay. It must unmount the overlay. */
  onClose(): void;
}

export interface OverlayProps extends SurfaceProps {
  accessibilityLabel: string;
  testID: string;
  /** A `sheet` is as tall as its content. A `page` covers a phone's whole screen. */
  variant: 'sheet' | 'page';
}

export interface FormLayoutProps {
  children: ReactNode;
  /** The submit button. It stays above the keyboard. */
  footer: ReactNode;
}

export interface ActionsTriggerProps {
  accessibilityLabel: string;
  /** Where the button appears, relative to the parent view. */
  placement: 'left' | 'right' | 'corner';
  onOpen(): void;
}

export interface ImageDropTargetProps {
  onImage(uri: string): void;
}

export interface SubmitOnEnterProps {
  children: ReactNode;
  onSubmit(): void;
}

/** The components around the screens that differ between the phone app and the web version. */
export interface Shell {
  RootStack: ComponentType<RootStackProps>;
  Overlay: ComponentType<OverlayProps>;
  KeyboardAvoider: ComponentType<{ children: ReactNode }>;
  /** Keeps a form's focused field in view. A browser does that by itself. */
  FormFrame?: ComponentType<FormLayoutProps>;
  tabBackBehavior?: TabRouterOptions['backBehavior'];
  /** The root stack's route in the main pane, which stays in view beside a side pane. */
  findMainRoute?(routes: Route<string>[]): Route<string> | undefined;

  // Input from a mouse and a physical keyboard, which the phone app does not handle.
  ActionsTrigger?: ComponentType<ActionsTriggerProps>;
  ImageDropTarget?: ComponentType<ImageDropTargetProps>;
  SubmitOnEnter?: ComponentType<SubmitOnEnterProps>;
}

export const ShellContext = createContext<Shell | null>(null);

export function useShell(): Shell {
  const shell = useContext(ShellContext);
  if (!shell) throw new Error('useShell requires a ShellContext provider');
  return shell;
}
