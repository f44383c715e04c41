import { z } from 'zod';

import { idSchema, pageQuerySchema, privacySchema, timestampSchema } from './common';
import { locationFields, locationPairCheck } from './location';
import { chatKindSchema, chatTypeSchema, roleSchema } from './permissions';
import { labelListSchema, nameSchema, searchQuerySchema } from './text';
import { publicUserSchema } from './users';

/** Counting stops here, so that the cost of the chat list does not grow with unread history. */
export const CHAT_UNREAD_MAX_COUNT = 100;
export const CHAT_PREVIEW_MAX_LENGTH = 120;
export const SPEAKER_MAX_COUNT = 10;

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
  /** True in a DM or selfie room where either member has blocked the other. */
  isBlocked: z.boolean(),
  /** An interview's publishers, then its admins, up to `SPEAKER_MAX_COUNT`. Otherwise empty. */
  speakers: z.array(publicUserSchema),
  /** Set for a post discussion. */
  post: z.object({ id: idSchema, channelId: idSchema, authorId: idSchema }).nullable(),
});
export type Chat = z.infer<typeof chatSchema>;

/** An item of `GET /chats`: a group or DM that the user belongs to. */
export const chatListItemSchema = chatSchema.extend({
  joinedAt: timestampSchema,
  /** The sequence of the newest message that `unreadCount` and `lastMessage` take into account. */
  lastSequence: z.int(),
  unreadCount: z.int(),
  /** The newest top-level message that is neither deleted nor from a blocked user. */
  lastMessage: z
    .object({
      id: idSchema,
      sequence: z.int(),
      sender: publicUserSchema,
      /** Cut to `CHAT_PREVIEW_MAX_LENGTH`. */
      text: z.string().nullable(),
      hasImage: z.boolean(),
      createdAt: timestampSchema,
    })
    .nullable(),
});
export type ChatListItem = z.infer<typeof chatListItemSchema>;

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

export const updateChatRequestSchema = z
  .object({
    name: nameSchema,
    topicLabels: labelListSchema,
    privacy: privacySchema,
    type: chatTypeSchema,
    ...locationFields,
  })
  .partial()
  .check(locationPairCheck);
export type UpdateChatRequest = z.infer<typeof updateChatRequestSchema>;

export const membershipSchema = z.object({
  chatId: idSchema,
  userId: idSchema,
  user: publicUserSchema,
  role: roleSchema,
  joinedAt: timestampSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export const memberQuerySchema = pageQuerySchema.extend({
  /** Part of a username, in any case, with or without a leading "@". */
  query: searchQuerySchema
    .toLowerCase()
    .overwrite(query => query.replace(/^@/, ''))
    .default(''),
});
export type MemberQuery = z.infer<typeof memberQuerySchema>;

export const changeRoleRequestSchema = z.object({ role: roleSchema });

/** Why a user's membership in, or access to, a chat or channel ended. */
export type ClosureReason = 'deleted' | 'removed' | 'left' | 'madePrivate';

export interface ChatServerEvents {
  /** Sent to a user who became a member, on all their devices. */
  'chat.joined': (event: { chatId: string }) => void;
  /** The chat's settings or speakers, or the receiver's role or mute setting, changed. */
  'chat.updated': (event: { chatId: string }) => void;
  /** A member joined, left or got another role. A large chat reports only some joins and leaves. */
  'members.changed': (event: { chatId: string; memberCount: number }) => void;
  /** The last event that the receiver gets for this chat. */
  'chat.closed': (event: { chatId: string; reason: ClosureReason }) => void;
}
