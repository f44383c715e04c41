import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { USERNAME_MAX_LENGTH, USERNAME_MIN_LENGTH } from './limits';
import { singleLineTextSchema } from './text';

export const usernameSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9_]*$/)
  .min(USERNAME_MIN_LENGTH)
  .max(USERNAME_MAX_LENGTH)
  .toLowerCase();

export const deviceNameSchema = singleLineTextSchema.min(1).max(100);

/** Everything that one user ever receives about another. */
export const publicUserSchema = z.object({
  id: idSchema,
  username: z.string(),
  avatarUrl: z.string().nullable(),
});
export type PublicUser = z.infer<typeof publicUserSchema>;

/** The signed-in user's own account. */
export const userSchema = publicUserSchema.extend({
  email: z.string().nullable(),
  emailVerified: z.boolean(),
  profileShared: z.boolean(),
  adultConfirmed: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const createAccountRequestSchema = z.object({
  username: usernameSchema,
  deviceName: deviceNameSchema.optional(),
});
export type CreateAccountRequest = z.infer<typeof createAccountRequestSchema>;

export const sessionResponseSchema = z.object({ token: z.string(), user: userSchema });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

/** An item of `GET /sessions`: a device on which the user is signed in. */
export const deviceSessionSchema = z.object({
  id: idSchema,
  deviceName: z.string().nullable(),
  isCurrent: z.boolean(),
  createdAt: timestampSchema,
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const usernameAvailabilitySchema = z.object({
  available: z.boolean(),
  /** Set when the name is unavailable although no account has it. */
  reason: z.enum(['malformed', 'reserved', 'abusive']).optional(),
});
export type UsernameAvailability = z.infer<typeof usernameAvailabilitySchema>;

const RESERVED_USERNAMES = new Set([
  ...['admin', 'administrator', 'moderator', 'mod', 'owner', 'root', 'staff', 'system'],
  ...['samesky', 'official', 'support', 'help', 'security', 'safety', 'abuse', 'api'],
  ...['anonymous', 'deleted', 'everyone', 'null', 'undefined', 'you'],
]);

/** `username` is lowercase. Underscores are ignored, so that "_admin_" is reserved too. */
export function isReservedUsername(username: string): boolean {
  return RESERVED_USERNAMES.has(username.replace(/_/g, ''));
}
