import { z } from 'zod';

import { idSchema, timestampSchema, type Acknowledge } from './common';
import { imageIdSchema, uploadedImageSchema } from './images';
import { POST_MAX_LENGTH } from './limits';
import { multilineTextSchema, storableTextSchema, truncateText } from './text';
import { publicUserSchema } from './users';

export const RECENT_COMMENTER_COUNT = 3;
export const COMMENT_UNREAD_MAX_COUNT = 100;
const POST_PREVIEW_LENGTH = 200;
const CLIENT_POST_ID_MAX_LENGTH = 100;

/** The part of a post that an edit changes. */
const postContentSchema = z.object({
  id: idSchema,
  channelId: idSchema,
  text: z.string(),
  imageUrl: z.string().nullable(),
  image: uploadedImageSchema.nullable(),
  editedAt: timestampSchema.nullable(),
});
export type PostContent = z.infer<typeof postContentSchema>;

const discussionSummarySchema = z.object({
  /** Comments that are not deleted, thread replies included. */
  commentCount: z.int(),
  /** Most recent first. */
  recentCommenters: z.array(publicUserSchema),
  /** Increases with each added or deleted comment, so that a late event is ignored. */
  discussionVersion: z.int(),
});
export type DiscussionSummary = z.infer<typeof discussionSummarySchema>;

/** A post as the requesting user sees it. */
export const postSchema = postContentSchema.extend({
  ...discussionSummarySchema.shape,
  /** Increases by one for each post of the channel. */
  sequence: z.int(),
  clientPostId: z.string(),
  discussionChatId: idSchema,
  /** Null unless the user owns the channel or has commented on the post. */
  unreadCommentCount: z.int().nullable(),
  createdAt: timestampSchema,
});
export type Post = z.infer<typeof postSchema>;

/** The start of a post's text on one line, as the channel list holds it. */
export function getPostPreview(text: string): string {
  return truncateText(text.replace(/\s+/g, ' '), POST_PREVIEW_LENGTH);
}

const postTextSchema = multilineTextSchema.max(POST_MAX_LENGTH);

export const createPostRequestSchema = z
  .object({
    text: postTextSchema.default(''),
    imageId: imageIdSchema.nullish(),
    /** Any text. A request that repeats it is answered with the first request's post. */
    clientPostId: storableTextSchema.max(CLIENT_POST_ID_MAX_LENGTH).nullish(),
  })
  .refine(({ text, imageId }) => text || imageId, {
    path: ['text'],
    error: 'A post requires text or imageId',
  });
export type CreatePostRequest = z.infer<typeof createPostRequestSchema>;

/** `PATCH /posts/:id`. An omitted field is kept; `imageId: null` removes the image. */
export const updatePostRequestSchema = z.object({
  text: postTextSchema.optional(),
  imageId: imageIdSchema.nullish(),
});
export type UpdatePostRequest = z.infer<typeof updatePostRequestSchema>;

export const channelSubscriptionSchema = z.object({ channelId: idSchema });
export type ChannelSubscription = z.infer<typeof channelSubscriptionSchema>;

export interface DiscussionEvent extends Omit<DiscussionSummary, 'recentCommenters'> {
  channelId: string;
  postId: string;
  /** Withheld from a receiver who has blocked one of them. */
  recentCommenters?: DiscussionSummary['recentCommenters'];
}

export interface PostClientEvents {
  'channel.subscribe': (payload: ChannelSubscription, acknowledge: Acknowledge) => void;
  'channel.unsubscribe': (payload: ChannelSubscription, acknowledge?: Acknowledge) => void;
}

export interface PostServerEvents {
  'post.new': (post: Post) => void;
  'post.updated': (content: PostContent) => void;
  'post.deleted': (event: { channelId: string; postId: string }) => void;
  /** Sent only to sockets that sent `channel.subscribe`. */
  'discussion.updated': (event: DiscussionEvent) => void;
}
