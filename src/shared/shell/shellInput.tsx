import type { ReactNode } from 'react';

import {
  useShell,
  type ActionsTriggerProps,
  type ImageDropTargetProps,
  type SubmitOnEnterProps,
} from './ShellContext';

/** Opens its parent view's actions from a right click, or a button that hover and focus reveal. */
export function ActionsTrigger(triggerProps: ActionsTriggerProps): ReactNode {
  const shell = useShell();
  return shell.ActionsTrigger && <shell.ActionsTrigger {...triggerProps} />;
}

/** Receives an image that is dropped on the screen or pasted into it. */
export function ImageDropTarget(targetProps: ImageDropTargetProps): ReactNode {
  const shell = useShell();
  return shell.ImageDropTarget && <shell.ImageDropTarget {...targetProps} />;
}

/** Makes Enter on a physical keyboard submit the multiline input inside it. */
export function SubmitOnEnter(submitProps: SubmitOnEnterProps): ReactNode {
  const shell = useShell();
  return shell.SubmitOnEnter ? <shell.SubmitOnEnter {...submitProps} /> : submitProps.children;
}
