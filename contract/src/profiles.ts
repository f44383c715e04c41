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

/** `GET /users/:id/relationship`: what the requesting user can do with another user. */
export const relationshipSchema = z.object({
  /** Whether the requesting user has blocked the other. The reverse is never disclosed here. */
  isBlocked: z.boolean(),
  isProfileShared: z.boolean(),
});
export type Relationship = z.infer<typeof relationshipSchema>;
