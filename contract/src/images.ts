import { z } from 'zod';

/** 128 random bits in hexadecimal. */
export const imageIdSchema = z.string().regex(/^[0-9a-f]{32}$/);

/** Image URLs, here and in every other record, are relative to the server's origin. */
export const uploadedImageSchema = z.object({
  id: imageIdSchema,
  url: z.string(),
  thumbnailUrl: z.string(),
  width: z.int(),
  height: z.int(),
});
export type UploadedImage = z.infer<typeof uploadedImageSchema>;
