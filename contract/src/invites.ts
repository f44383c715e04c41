import { z } from 'zod';

import { channelSummarySchema } from './channels';
import { chatSummarySchema } from './chats';
import { privacySchema } from './common';
import { storableTextSchema } from './text';

/** Any text is accepted, so that a malformed token is refused in the same way as a stale one. */
export const inviteTokenSchema = storableTextSchema.trim().max(200);

export const inviteParamsSchema = z.object({ inviteToken: inviteTokenSchema });

const invitePreviewFields = {
  memberCount: z.int(),
  privacy: privacySchema,
  /** Whether the requesting user is a member, follower or owner. False without a session. */
  isJoined: z.boolean(),
};

/** `GET /invites/:inviteToken`. For a channel, `memberCount` equals `followerCount`. */
export const invitePreviewSchema = z.discriminatedUnion('kind', [
  chatSummarySchema.extend({ kind: z.literal('chat'), ...invitePreviewFields }),
  channelSummarySchema.extend({ kind: z.literal('channel'), ...invitePreviewFields }),
]);
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

/** The body of `POST /chats/:id/join` and `POST /channels/:id/follow`. */
export const joinRequestSchema = z.object({ inviteToken: inviteTokenSchema.nullish() }).default({});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const inviteTokenResponseSchema = z.object({ inviteToken: z.string() });
export type InviteTokenResponse = z.infer<typeof inviteTokenResponseSchema>;

/** The query string of a request that removes a member or a follower. */
export const removalQuerySchema = z.object({ ban: z.stringbool().default(false) });
