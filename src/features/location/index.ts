// Scaffold: the agreed exports of this feature. Replace each with a re-export of its implementation.
import type { Coordinates } from '@samesky/contract';

/** A form control: a switch that takes the user's coarse position, with a LocationPreview. */
export function LocationField(_props: {
  value: Coordinates | null;
  onChange(value: Coordinates | null): void;
  description: string;
}): null {
  return null;
}
/** A view-only map card, with a finished fallback where no map is available. */
export function LocationPreview(_props: { coordinates: Coordinates }): null {
  return null;
}
