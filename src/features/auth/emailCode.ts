import { EMAIL_CODE_LENGTH } from '@samesky/contract';
import { t } from 'i18next';

import { ApiError, getErrorText } from '../../shared/api/apiError';

const MINUTE_MS = 60_000;
const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${EMAIL_CODE_LENGTH}}\\b`);

/** Finds the code, or its beginning, in typed digits or in text that was pasted from the mail. */
export function extractCode(text: string): string {
  return WHOLE_CODE_PATTERN.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}

/** The wrong code that starts the lock carries the lock's duration, as every later request does. */
export function getCodeErrorText(error: Error): string {
  if (!(error instanceof ApiError) || error.retryAfterMs === undefined) return getErrorText(error);
  const count = Math.ceil(error.retryAfterMs / MINUTE_MS);
  switch (error.code) {
    case 'INVALID_CODE':
    case 'CODE_LOCKED':
      return t('code.locked', { ns: 'auth', count });
    case 'RATE_LIMITED':
      return t('code.rateLimited', { ns: 'auth', count });
    default:
      return getErrorText(error);
  }
}
