import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type KeyboardEvent, type ReactElement } from 'react';

import type { SubmitOnEnterProps } from '../../src/shared/shell/ShellContext';
import { hasMouse } from '../mediaQueries';

/** Safari ends a composition before the key event that confirms it, which then has only this code. */
const INPUT_METHOD_KEY_CODE = 229;

/** It also focuses the input when its screen comes to the front, so that the user can type at once. */
export function SubmitOnEnter({ children, onSubmit }: SubmitOnEnterProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    if (isScreenFocused && hasMouse()) containerRef.current?.querySelector('textarea')?.focus();
  }, [isScreenFocused]);

  function handleKeyDown(event: KeyboardEvent): void {
    const isComposing = event.nativeEvent.isComposing || event.keyCode === INPUT_METHOD_KEY_CODE;
    // An on-screen keyboard has no Shift+Enter, so there Enter breaks the line.
    if (event.key !== 'Enter' || event.shiftKey || isComposing || !hasMouse()) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <div ref={containerRef} className="contents" onKeyDownCapture={handleKeyDown}>
      {children}
    </div>
  );
}
