import { z } from 'zod';

import type { ClosureReason } from './chats';
import { idSchema, privacySchema, timestampSchema } from './common';
import { imageIdSchema } from './images';
import { DESCRIPTION_MAX_LENGTH } from './limits';
import { locationFields, locationPairCheck } from './location';
import { labelSchema, multilineTextSchema, nameSchema } from './text';
import { foldLabel } from './topics/topics';
import { publicUserSchema } from './users';

export const POST_UNREAD_MAX_COUNT = 100;

/** What profiles and invite previews show of a channel. */
export const channelSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  tag: z.string().nullable(),
  imageUrl: z.string().nullable(),
  /** The owner is not counted. */
  followerCount: z.int(),
});
export type ChannelSummary = z.infer<typeof channelSummarySchema>;

/** A channel as the requesting user sees it. */
export const channelSchema = channelSummarySchema.extend({
  ownerId: idSchema,
  owner: publicUserSchema,
  privacy: privacySchema,
  /** Null if the channel is private and the user is not its owner. */
  inviteToken: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  createdAt: timestampSchema,
  role: z.enum(['owner', 'follower']).nullable(),
  isMuted: z.boolean(),
  pinnedPostId: idSchema.nullable(),
});
export type Channel = z.infer<typeof channelSchema>;

/** An item of `GET /channels`: a channel that the user owns or follows. */
export const channelListItemSchema = channelSchema.extend({
  /** Unread posts, counted up to `POST_UNREAD_MAX_COUNT`. Always 0 for the owner. */
  unreadCount: z.int(),
  lastActivityAt: timestampSchema,
  lastPost: z
    .object({ id: idSchema, sequence: z.int(), text: z.string(), hasImage: z.boolean() })
    .nullable(),
});
export type ChannelListItem = z.infer<typeof channelListItemSchema>;

const descriptionSchema = multilineTextSchema.max(DESCRIPTION_MAX_LENGTH);

/** A blank tag means no tag. */
const tagSchema = z
  .string()
  .transform(tag => foldLabel(tag) || null)
  .pipe(labelSchema.nullable());

const channelSettingsSchema = z.object({
  name: nameSchema,
  description: descriptionSchema,
  privacy: privacySchema,
  tag: tagSchema.nullish(),
  imageId: imageIdSchema.nullish(),
  ...locationFields,
});

export const createChannelRequestSchema = channelSettingsSchema
  .extend({ description: descriptionSchema.default('') })
  .check(locationPairCheck);
export type CreateChannelRequest = z.infer<typeof createChannelRequestSchema>;

/** `PATCH /channels/:id`. An omitted field is kept; `null` clears it. */
export const updateChannelRequestSchema = channelSettingsSchema.partial().check(locationPairCheck);
export type UpdateChannelRequest = z.infer<typeof updateChannelRequestSchema>;

/** `POST /channels/:id/read`. `sequence` is that of the newest post that the user has seen. */
export const readChannelRequestSchema = z.object({ sequence: z.int32().min(0) });

/** An item of `GET /channels/:id/followers`. */
export const followerSchema = z.object({
  channelId: idSchema,
  userId: idSchema,
  user: publicUserSchema,
  createdAt: timestampSchema,
});
export type Follower = z.infer<typeof followerSchema>;

export interface ChannelServerEvents {
  /** The channel's settings or pinned post, or the receiver's follow or mute setting, changed. */
  'channel.updated': (event: { channelId: string }) => void;
  /** Sent to all devices of a follower whose read cursor moved. */
  'channel.read': (event: { channelId: string; lastReadSequence: number }) => void;
  /** The last event that the receiver gets for this channel. */
  'channel.closed': (event: { channelId: string; reason: ClosureReason }) => void;
}
