import { z } from 'zod';

import { idSchema, privacySchema, timestampSchema } from './common';
import { locationFields, locationPairCheck } from './location';
import { chatKindSchema, chatTypeSchema, roleSchema } from './permissions';
import { labelListSchema, nameSchema } from './text';
import { publicUserSchema } from './users';

/** What profiles and invite previews show of a chat. */
export const chatSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  type: chatTypeSchema,
  topicLabels: z.array(z.string()),
  memberCount: z.int(),
});
export type ChatSummary = z.infer<typeof chatSummarySchema>;

/** A chat as the requesting user sees it. */
export const chatSchema = chatSummarySchema.extend({
  kind: chatKindSchema,
  privacy: privacySchema,
  /** Null unless the chat is a group that is public or that the user administers. */
  inviteToken: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  lastActivityAt: timestampSchema,
  messages24h: z.int(),
  createdBy: idSchema.nullable(),
  role: roleSchema.nullable(),
  lastReadSequence: z.int(),
  isMuted: z.boolean(),
  /** The other member of a DM or selfie room. */
  partner: publicUserSchema.nullable(),
  /** Set for a post discussion. */
  post: z.object({ id: idSchema, channelId: idSchema, authorId: idSchema }).nullable(),
});
export type Chat = z.infer<typeof chatSchema>;

export const createChatRequestSchema = z
  .object({
    name: nameSchema,
    topicLabels: labelListSchema.default([]),
    privacy: privacySchema,
    type: chatTypeSchema.default('regular'),
    ...locationFields,
  })
  .check(locationPairCheck);
export type CreateChatRequest = z.infer<typeof createChatRequestSchema>;

/** Why a user's membership in, or access to, a chat or channel ended. */
export type ClosureReason = 'deleted' | 'removed' | 'left' | 'madePrivate';

export interface ChatServerEvents {
  /** Sent to a user who became a member, on all their devices. */
  'chat.joined': (event: { chatId: string }) => void;
  /** The chat's settings, or the receiver's role or mute setting, changed. */
  'chat.updated': (event: { chatId: string }) => void;
  /** The last event that the receiver gets for this chat. */
  'chat.closed': (event: { chatId: string; reason: ClosureReason }) => void;
}
