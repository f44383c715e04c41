import type { Unsubscribe } from '../../src/platform/adapters';
import type { Point } from '../overlays/menuAnchor';

const PRIMARY_BUTTON = 0;

function hasSelectedText(element: Element): boolean {
  const selection = document.getSelection();
  return selection?.type === 'Range' && selection.containsNode(element, true);
}

/** Adds a right click to a `pressable` element, and keeps a text selection from pressing it. */
export function attachMouseHandlers(
  pressable: HTMLElement,
  onRightClick: (point: Point) => void,
): Unsubscribe {
  let hadSelectedText = false;

  function handleMouseDown(event: MouseEvent): void {
    // macOS selects the word under a right click, so the selection is read before that.
    hadSelectedText = hasSelectedText(pressable);
    if (event.button !== PRIMARY_BUTTON) return;
    // A held button must not count as a long press, so the responder system gets neither event.
    event.stopPropagation();
    window.addEventListener('mouseup', release => release.stopPropagation(), {
      capture: true,
      once: true,
    });
  }

  function handleClick(event: MouseEvent): void {
    if (!hadSelectedText && hasSelectedText(pressable)) event.stopPropagation();
  }

  function handleContextMenu(event: MouseEvent): void {
    // The browser's own menu can copy the selection.
    if (hadSelectedText) return;
    event.preventDefault();
    onRightClick({ x: event.clientX, y: event.clientY });
  }

  const controller = new AbortController();
  const { signal } = controller;
  pressable.addEventListener('mousedown', handleMouseDown, { signal });
  pressable.addEventListener('click', handleClick, { signal });
  pressable.addEventListener('contextmenu', handleContextMenu, { signal });
  return () => controller.abort();
}
