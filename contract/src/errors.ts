import { z } from 'zod';

/** Every error code with its HTTP status. The app maps each code to its own text. */
export const ERROR_STATUSES = {
  INVALID_INPUT: 400,
  USERNAME_RESERVED: 400,
  ABUSIVE_TEXT: 400,
  EXPLICIT_IMAGE: 400,
  INVALID_CODE: 400,
  INVALID_THREAD_ROOT: 400,

  UNAUTHENTICATED: 401,

  FORBIDDEN: 403,
  ACCOUNT_SUSPENDED: 403,
  NOT_A_MEMBER: 403,
  NOT_A_FOLLOWER: 403,
  ADMIN_REQUIRED: 403,
  OWNER_REQUIRED: 403,
  READ_ONLY: 403,
  INVALID_INVITE: 403,
  BANNED: 403,
  BLOCKED: 403,
  ADULT_CONFIRMATION_REQUIRED: 403,
  SELFIE_CHAT_DISABLED: 403,

  ROUTE_NOT_FOUND: 404,
  USER_NOT_FOUND: 404,
  SESSION_NOT_FOUND: 404,
  PROFILE_NOT_FOUND: 404,
  IMAGE_NOT_FOUND: 404,
  CAPTURE_NOT_FOUND: 404,
  CHAT_NOT_FOUND: 404,
  MEMBER_NOT_FOUND: 404,
  MESSAGE_NOT_FOUND: 404,
  CHANNEL_NOT_FOUND: 404,
  POST_NOT_FOUND: 404,
  INVITE_NOT_FOUND: 404,
  DM_REQUEST_NOT_FOUND: 404,
  REPORT_NOT_FOUND: 404,

  USERNAME_TAKEN: 409,
  EMAIL_TAKEN: 409,
  EMAIL_REQUIRED: 409,
  LAST_ADMIN: 409,
  OWNER_CANNOT_UNFOLLOW: 409,
  DM_REQUEST_RESOLVED: 409,
  ALREADY_MATCHED: 409,
  CONCURRENT_CHANGE: 409,

  PAYLOAD_TOO_LARGE: 413,
  IMAGE_TOO_LARGE: 413,

  UNREADABLE_IMAGE: 415,

  RATE_LIMITED: 429,
  CODE_LOCKED: 429,
  DM_REQUEST_COOLDOWN: 429,

  INTERNAL_ERROR: 500,
  LABELER_FAILED: 500,
  MAIL_FAILED: 502,
  SERVER_BUSY: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]);

const errorDetailSchema = z.object({ field: z.string(), message: z.string() });
export type ErrorDetail = z.infer<typeof errorDetailSchema>;

export const errorBodySchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  details: z.array(errorDetailSchema).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

export const errorResponseSchema = z.object({ error: errorBodySchema });
