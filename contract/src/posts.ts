import { z } from 'zod';

import { idSchema, timestampSchema, type Acknowledge } from './common';
import { imageIdSchema, uploadedImageSchema } from './images';
import { POST_MAX_LENGTH } from './limits';
import { multilineTextSchema } from './text';
import { publicUserSchema } from './users';

export const postSchema = z.object({
  id: idSchema,
  channelId: idSchema,
  sequence: z.int(),
  text: z.string(),
  imageUrl: z.string().nullable(),
  image: uploadedImageSchema.nullable(),
  discussionChatId: idSchema,
  commentCount: z.int(),
  recentCommenters: z.array(publicUserSchema),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
});
export type Post = z.infer<typeof postSchema>;

export const createPostRequestSchema = z
  .object({
    text: multilineTextSchema.max(POST_MAX_LENGTH),
    imageId: imageIdSchema.nullish(),
    clientPostId: idSchema.optional(),
  })
  .refine(({ text, imageId }) => text || imageId, {
    path: ['text'],
    error: 'A post requires text or imageId',
  });
export type CreatePostRequest = z.infer<typeof createPostRequestSchema>;

export const channelSubscriptionSchema = z.object({ channelId: idSchema });
export type ChannelSubscription = z.infer<typeof channelSubscriptionSchema>;

export interface PostClientEvents {
  'channel.subscribe': (payload: ChannelSubscription, acknowledge: Acknowledge) => void;
  'channel.unsubscribe': (payload: ChannelSubscription, acknowledge?: Acknowledge) => void;
}

export interface PostServerEvents {
  'post.new': (post: Post) => void;
}
