import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { locationPairCheck, locationTextFields } from './location';
import { labelListSchema, searchQuerySchema } from './text';

/** The labels of one photo. Only its owner can read it; the photo itself is never stored. */
export const captureSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** Best first. Empty if the photo shows nothing recognizable. */
  labels: z.array(z.string()),
  alternativeLabels: z.array(z.string()),
  /** Set only in the response to `POST /captures`, for a photo of an invite link's QR code. */
  inviteToken: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  createdAt: timestampSchema,
});
export type Capture = z.infer<typeof captureSchema>;

/** The multipart fields of `POST /captures`, besides `image`. */
export const createCaptureFieldsSchema = z.object(locationTextFields).check(locationPairCheck);

export const updateCaptureRequestSchema = z.object({ labels: labelListSchema });
export type UpdateCaptureRequest = z.infer<typeof updateCaptureRequestSchema>;

export const topicQuerySchema = z.object({ query: searchQuerySchema.default('') });

/** `GET /topics`: completions from the catalog and from public chats and channels, best first. */
export const topicCompletionsSchema = z.object({
  items: z.array(z.object({ label: z.string() })),
  nextCursor: z.null(),
});
export type TopicCompletions = z.infer<typeof topicCompletionsSchema>;
