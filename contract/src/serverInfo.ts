import { z } from 'zod';

/** `GET /server-info`: the operator's settings that the app needs. */
export const serverInfoSchema = z.object({
  /** The origin of shared links, without a trailing slash. */
  publicUrl: z.string(),
  supportEmail: z.string(),
  isSelfieChatEnabled: z.boolean(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;
