import { z } from 'zod';

import { channelSummarySchema } from './channels';
import { chatSummarySchema } from './chats';
import { imageIdSchema } from './images';
import { publicUserSchema } from './users';

export const updateUserRequestSchema = z.object({
  avatarImageId: imageIdSchema.nullish(),
  profileShared: z.boolean().optional(),
  adultConfirmed: z.boolean().optional(),
});
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;

/** Lists only public chats and channels. */
export const profileSchema = z.object({
  user: publicUserSchema,
  chats: z.array(chatSummarySchema),
  channels: z.array(channelSummarySchema),
});
export type Profile = z.infer<typeof profileSchema>;
