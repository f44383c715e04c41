import { randomInt } from 'node:crypto';

import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@samesky/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { hashToken } from '../../tokens';
import {
  INITIAL_CODE_STATE,
  type EmailCodeKey,
  type EmailCodeState,
} from './emailCodes.repository';

const MAX_FAILED_ATTEMPT_COUNT = 5;
const LOCK_MINUTES = 15;

/** A code opens only the account `userId`, even if its address moves to another account. */
function hashCode({ email }: EmailCodeKey, userId: string | null, code: string): string {
  return hashToken(`${email} ${userId} ${code}`);
}

function getRemainingLockMs(state: EmailCodeState | null, now: Date): number | undefined {
  if (!state?.lockedUntil || state.lockedUntil <= now) return undefined;
  return state.lockedUntil.getTime() - now.getTime();
}

function assertStateUnlocked(state: EmailCodeState | null, now: Date): void {
  const retryAfterMs = getRemainingLockMs(state, now);
  if (retryAfterMs === undefined) return;
  const message = `The address is locked after ${MAX_FAILED_ATTEMPT_COUNT} wrong codes`;
  throw new AppError('CODE_LOCKED', message, { retryAfterMs });
}

function addFailedAttempt(state: EmailCodeState, now: Date): EmailCodeState {
  const failedAttemptCount = state.failedAttemptCount + 1;
  if (failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT) return { ...state, failedAttemptCount };
  return { ...INITIAL_CODE_STATE, lockedUntil: addMinutes(now, LOCK_MINUTES) };
}

export async function assertCodeUnlocked(context: AppContext, key: EmailCodeKey): Promise<void> {
  assertStateUnlocked(await context.repositories.emailCodes.findState(key), context.clock.now());
}

/** Replaces the pending code of `key`. The failed attempts and a lock carry over. */
export async function issueCode(
  context: AppContext,
  key: EmailCodeKey,
  userId: string | null,
): Promise<string> {
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const codeHash = hashCode(key, userId, code);
  const now = context.clock.now();
  const expiresAt = addMinutes(now, EMAIL_CODE_LIFETIME_MINUTES);

  await context.repositories.runInTransaction(async ({ emailCodes }) => {
    const state = await emailCodes.getStateForUpdate(key, now);
    await emailCodes.updateState(key, { ...state, codeHash, expiresAt }, now);
  });
  return code;
}

/**
 * Throws unless `code` is the pending code of `key`. The row lock makes parallel guesses count one
 * by one. The wrong code that starts the lock is refused with `retryAfterMs`.
 */
export async function consumeCode(
  context: AppContext,
  key: EmailCodeKey,
  userId: string | null,
  code: string,
): Promise<void> {
  const now = context.clock.now();
  // The refusal is thrown after the commit, because a rollback would undo the count.
  const stateAfterFailure = await context.repositories.runInTransaction(async ({ emailCodes }) => {
    const state = await emailCodes.getStateForUpdate(key, now);
    assertStateUnlocked(state, now);

    const isPending = state.expiresAt !== null && state.expiresAt > now;
    if (isPending && state.codeHash === hashCode(key, userId, code)) {
      await emailCodes.deleteState(key);
      return null;
    }
    const nextState = addFailedAttempt(state, now);
    await emailCodes.updateState(key, nextState, now);
    return nextState;
  });

  if (stateAfterFailure) {
    throw new AppError('INVALID_CODE', 'code is wrong, expired or already used', {
      retryAfterMs: getRemainingLockMs(stateAfterFailure, now),
    });
  }
}

/** A row that is idle for as long as a lock lasts holds neither a lock nor a pending code. */
export async function deleteExpiredCodes(context: AppContext): Promise<void> {
  const updatedBefore = subMinutes(context.clock.now(), LOCK_MINUTES);
  await context.repositories.emailCodes.deleteIdleStates(updatedBefore);
}
