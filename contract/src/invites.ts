import { z } from 'zod';

import { storableTextSchema } from './text';

/** Any text is accepted, so that a malformed token is refused in the same way as a stale one. */
export const inviteTokenSchema = storableTextSchema.trim().max(200);

/** The body of `POST /chats/:id/join` and `POST /channels/:id/follow`. */
export const joinRequestSchema = z.object({ inviteToken: inviteTokenSchema.nullish() }).default({});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const inviteTokenResponseSchema = z.object({ inviteToken: z.string() });
export type InviteTokenResponse = z.infer<typeof inviteTokenResponseSchema>;

/** The query string of a request that removes a member or a follower. */
export const removalQuerySchema = z.object({ ban: z.stringbool().default(false) });
