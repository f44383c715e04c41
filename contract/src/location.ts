import { z } from 'zod';

import { omitBlankValue } from './common';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Rounds to 0.01° (about 1 km), so that no stored position or distance locates a person. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

const latitudeSchema = z.number().min(-90).max(90).overwrite(roundDegrees);
const longitudeSchema = z.number().min(-180).max(180).overwrite(roundDegrees);
const numericTextSchema = z.string().transform(Number);

/** Optional `lat` and `lng` of a JSON body; `null` clears a stored location. */
export const locationFields = {
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
};

/** Optional `lat` and `lng` of a query string or multipart form. */
export const locationTextFields = {
  lat: z.preprocess(omitBlankValue, numericTextSchema.pipe(latitudeSchema).optional()),
  lng: z.preprocess(omitBlankValue, numericTextSchema.pipe(longitudeSchema).optional()),
};

export interface OptionalCoordinates {
  lat?: number | null;
  lng?: number | null;
}

/** For `schema.check(...)` on any object schema that has the location fields. */
export const locationPairCheck = z.refine<OptionalCoordinates>(
  ({ lat, lng }) => typeof lat === typeof lng,
  { path: ['lng'], error: 'lat and lng must be given together' },
);

export function getCoordinates({ lat, lng }: OptionalCoordinates): Coordinates | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}
