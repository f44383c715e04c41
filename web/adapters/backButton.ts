import { pull } from 'es-toolkit/array';

import type { BackButtonAdapter } from '../../src/platform/adapters';

/** Escape is a browser's back button for anything that closes without navigating. */
export function createBackButtonAdapter(): BackButtonAdapter {
  const listeners: (() => void)[] = [];
  let isEscapePressed = false;

  function handleKeyDown({ key, isComposing }: KeyboardEvent): void {
    // An input method and an open modal handle Escape themselves.
    const isModalOpen = document.querySelector('[aria-modal="true"]') !== null;
    isEscapePressed = key === 'Escape' && !isComposing && !isModalOpen;
  }

  /** A modal closes on the key's release, so a listener must not open one any earlier. */
  function handleKeyUp(event: KeyboardEvent): void {
    if (event.key !== 'Escape' || !isEscapePressed) return;
    isEscapePressed = false;
    event.stopPropagation();
    listeners.at(-1)?.();
  }

  // A text input stops the propagation of its key events.
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  window.addEventListener('keyup', handleKeyUp, { capture: true });

  return {
    subscribeToPresses(listener) {
      listeners.push(listener);
      return () => void pull(listeners, [listener]);
    },
  };
}
