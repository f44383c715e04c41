import { clsx } from 'clsx';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type MouseEvent as ReactMouseEvent,
  type ReactElement,
} from 'react';

import { Icon } from '../../src/shared/components/Icon';
import type { ActionsTriggerProps } from '../../src/shared/shell/ShellContext';
import { setMenuAnchor, type Point } from '../overlays/menuAnchor';
import { attachMouseHandlers } from './attachMouseHandlers';

/** Each area touches the parent, so the pointer reaches the button without ending the hover. */
const PLACEMENT_CLASSES = {
  left: 'inset-y-0 right-full items-center pr-1',
  right: 'inset-y-0 left-full items-center pl-1',
  corner: 'right-2 top-2',
};

export function ActionsTrigger({
  accessibilityLabel,
  placement,
  onOpen,
}: ActionsTriggerProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);

  function openMenu(anchor: Point): void {
    setMenuAnchor(anchor);
    onOpen();
  }
  const openMenuAtPointer = useEffectEvent(openMenu);

  useEffect(() => {
    const parent = containerRef.current?.parentElement;
    return parent ? attachMouseHandlers(parent, point => openMenuAtPointer(point)) : undefined;
  }, []);

  function handleClick(event: ReactMouseEvent): void {
    event.stopPropagation();
    const { left, bottom } = event.currentTarget.getBoundingClientRect();
    openMenu({ x: left, y: bottom });
  }

  return (
    <div
      ref={containerRef}
      className={clsx('actions-trigger absolute select-none', PLACEMENT_CLASSES[placement])}
    >
      <button
        type="button"
        aria-label={accessibilityLabel}
        aria-haspopup="dialog"
        className="flex h-8 w-8 items-center justify-center rounded-full bg-raised"
        onClick={handleClick}
        // The parent would take Enter as a press of its own.
        onKeyDown={event => event.stopPropagation()}
      >
        <Icon name="more-horiz" size={20} tone="muted" />
      </button>
    </div>
  );
}
