import { useEffect, useState } from 'react';

export interface Point {
  x: number;
  y: number;
}

let pendingAnchor: Point | null = null;

/** Makes the next sheet open as a menu at `anchor`, in viewport coordinates. */
export function setMenuAnchor(anchor: Point | null): void {
  pendingAnchor = anchor;
}

/** Consumes the pending anchor when the component mounts. */
export function useMenuAnchor(): Point | null {
  const [anchor] = useState(pendingAnchor);
  useEffect(() => setMenuAnchor(null), []);
  return anchor;
}
