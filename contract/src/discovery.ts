import { z } from 'zod';

import { idSchema } from './common';
import { locationPairCheck, locationTextFields } from './location';
import { searchQuerySchema } from './text';

export const suggestionQuerySchema = z.object({ captureId: idSchema });

export const suggestionSchema = z.object({
  kind: z.enum(['chat', 'channel']),
  id: idSchema,
  name: z.string(),
  memberCount: z.int(),
  distanceKm: z.number().nullable(),
  sharedLabels: z.array(z.string()),
  score: z.number(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const discoverQuerySchema = z
  .object({ ...locationTextFields, query: searchQuerySchema.optional() })
  .check(locationPairCheck);
export type DiscoverQuery = z.infer<typeof discoverQuerySchema>;
