import { z } from 'zod';

import { channelSummarySchema } from './channels';
import { chatSummarySchema } from './chats';
import { idSchema, pageQuerySchema } from './common';
import { locationPairCheck, locationTextFields } from './location';
import { chatTypeSchema } from './permissions';
import { searchQuerySchema } from './text';

/** Rounded to 0.1 km. Null unless both the request and the result have a location. */
const distanceSchema = z.number().nullable();

export const suggestionQuerySchema = z.object({ captureId: idSchema });

export const suggestionSchema = z.object({
  kind: z.enum(['chat', 'channel']),
  id: idSchema,
  name: z.string(),
  /** For a channel, its followers. */
  memberCount: z.int(),
  distanceKm: distanceSchema,
  /** Empty for a result that is suggested only because it is nearby. */
  sharedLabels: z.array(z.string()),
  score: z.number(),
  /** A chat's labels, or a channel's tag. */
  topicLabels: z.array(z.string()),
  /** Null for a channel. */
  type: chatTypeSchema.nullable(),
  imageUrl: z.string().nullable(),
  /** True if the user is a member, a follower or the owner. */
  isJoined: z.boolean(),
  /** True if the newest message or post is at most 15 minutes old. */
  isActive: z.boolean(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const discoverQuerySchema = z
  .object({ ...locationTextFields, query: searchQuerySchema.optional() })
  .check(locationPairCheck);
export type DiscoverQuery = z.infer<typeof discoverQuerySchema>;

/** `GET /discover/channels`: every public channel, most followed first. */
export const discoverChannelsQuerySchema = pageQuerySchema
  .extend(locationTextFields)
  .check(locationPairCheck);
export type DiscoverChannelsQuery = z.infer<typeof discoverChannelsQuerySchema>;

export const discoverChatSchema = chatSummarySchema.extend({
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  distanceKm: distanceSchema,
  messages24h: z.int(),
  isJoined: z.boolean(),
});
export type DiscoverChat = z.infer<typeof discoverChatSchema>;

export const discoverChannelSchema = channelSummarySchema.extend({
  distanceKm: distanceSchema,
  /** True if the user is a follower or the owner. */
  isJoined: z.boolean(),
});
export type DiscoverChannel = z.infer<typeof discoverChannelSchema>;

export const discoverResultsSchema = z.object({
  /** The matches of a query; otherwise the busiest chats, within 25 km if a location is given. */
  chats: z.array(discoverChatSchema),
  channels: z.array(discoverChannelSchema),
  /** The busiest chats elsewhere. Empty unless `chats` is a short list of nearby chats. */
  popularChats: z.array(discoverChatSchema),
});
export type DiscoverResults = z.infer<typeof discoverResultsSchema>;
