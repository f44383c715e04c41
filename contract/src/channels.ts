import { z } from 'zod';

import type { ClosureReason } from './chats';
import { idSchema, privacySchema, timestampSchema } from './common';
import { imageIdSchema } from './images';
import { DESCRIPTION_MAX_LENGTH } from './limits';
import { locationFields, locationPairCheck } from './location';
import { labelSchema, multilineTextSchema, nameSchema } from './text';
import { publicUserSchema } from './users';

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
});
export type Channel = z.infer<typeof channelSchema>;

/** An item of `GET /channels`: a channel that the user owns or follows. */
export const channelListItemSchema = channelSchema.extend({
  unreadCount: z.int(),
  lastActivityAt: timestampSchema,
  lastPost: z.object({ text: z.string(), hasImage: z.boolean() }).nullable(),
});
export type ChannelListItem = z.infer<typeof channelListItemSchema>;

export const createChannelRequestSchema = z
  .object({
    name: nameSchema,
    description: multilineTextSchema.max(DESCRIPTION_MAX_LENGTH).default(''),
    privacy: privacySchema,
    tag: labelSchema.nullish(),
    imageId: imageIdSchema.nullish(),
    ...locationFields,
  })
  .check(locationPairCheck);
export type CreateChannelRequest = z.infer<typeof createChannelRequestSchema>;

export interface ChannelServerEvents {
  /** The channel's settings, or the receiver's follow or mute setting, changed. */
  'channel.updated': (event: { channelId: string }) => void;
  /** The last event that the receiver gets for this channel. */
  'channel.closed': (event: { channelId: string; reason: ClosureReason }) => void;
}
