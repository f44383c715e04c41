import { z } from 'zod';

import { deviceNameSchema } from './users';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** Accepts a code as people copy it: "123 456" and "123-456" both mean "123456". */
const emailCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(/^\d*$/)
  .length(EMAIL_CODE_LENGTH);

export const sendCodeRequestSchema = z.object({ email: emailSchema });

export const verifyCodeRequestSchema = z.object({
  email: emailSchema,
  code: emailCodeSchema,
  deviceName: deviceNameSchema.optional(),
});
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;
