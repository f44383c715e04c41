import type { WheelEvent } from 'react';

function findScrollContainer(element: Element | null): Element | null {
  if (!element || getComputedStyle(element).overflowY === 'auto') return element;
  return findScrollContainer(element.parentElement);
}

/** Lets the wheel scroll a centred column while the pointer is in the margin beside it. */
export function scrollFromMargin({
  currentTarget,
  clientX,
  clientY,
  deltaY,
  ctrlKey,
}: WheelEvent): void {
  if (ctrlKey || findScrollContainer(document.elementFromPoint(clientX, clientY))) return;
  const { left, width } = currentTarget.getBoundingClientRect();
  findScrollContainer(document.elementFromPoint(left + width / 2, clientY))?.scrollBy(0, deltaY);
}
