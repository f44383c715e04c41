import { pull } from 'es-toolkit/array';

import type { BackButtonAdapter } from '../../src/platform/adapters';

/** Escape is a browser's back button for anything that closes without navigating. */
export function createBackButtonAdapter(): BackButtonAdapter {
  const listeners: (() => void)[] = [];

  function handleKeyDown({ key, isComposing, repeat }: KeyboardEvent): void {
    if (key !== 'Escape' || isComposing || repeat) return;
    // An open modal handles Escape itself.
    if (!document.querySelector('[aria-modal="true"]')) listeners.at(-1)?.();
  }

  // A text input stops the propagation of its key events.
  window.addEventListener('keydown', handleKeyDown, { capture: true });

  return {
    subscribeToPresses(listener) {
      listeners.push(listener);
      return () => void pull(listeners, [listener]);
    },
  };
}
