import { createContext, useContext } from 'react';

/** The part of the window in which a screen renders. */
export interface Pane {
  backControl: 'back' | 'close' | 'none';
  hasTabBar: boolean;
  /** True for a pane at the side of the main one. */
  isSecondary: boolean;
  /** True while the screen is in view although another screen has the navigation focus. */
  isBesideFocusedScreen: boolean;
  contentMaxWidth?: number;
  /** The id of the chat or channel in the main pane. */
  openConversationId?: string;
}

/** A phone has only this pane. */
export const FULL_WINDOW_PANE: Pane = {
  backControl: 'back',
  hasTabBar: true,
  isSecondary: false,
  isBesideFocusedScreen: false,
};

export const PaneContext = createContext(FULL_WINDOW_PANE);

export function usePane(): Pane {
  return useContext(PaneContext);
}
