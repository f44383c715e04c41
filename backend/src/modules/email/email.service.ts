import type { SessionResponse, VerifyCodeRequest } from '@samesky/contract';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { toUser } from '../accounts/accounts.responses';
import { startSession, type Session } from '../sessions/sessions.service';
import { consumeCode, issueCode } from './emailCodes.service';
import type { Mail } from './mailer';
import {
  renderAddEmailMail,
  renderAddressReplacedMail,
  renderSignInMail,
  renderUnknownAddressMail,
} from './mailTemplates';

async function deliverMail(context: AppContext, mail: Mail): Promise<void> {
  try {
    await context.mailer.sendMail(mail);
  } catch (cause) {
    throw new AppError('MAIL_FAILED', 'The SMTP server did not accept the mail', { cause });
  }
}

/**
 * An address without an account gets a mail too, with no code in it, so that neither the response
 * time nor an SMTP failure reveals which addresses have accounts.
 */
export async function sendSignInCode(context: AppContext, email: string): Promise<void> {
  const user = await context.repositories.accounts.findUserByEmail(email);
  const code = await issueCode(context, { email, requesterId: null }, user?.id ?? null);
  const body = user ? renderSignInMail(code) : renderUnknownAddressMail();
  await deliverMail(context, { to: email, ...body });
}

export async function signInWithCode(
  context: AppContext,
  { email, code, deviceName }: VerifyCodeRequest,
): Promise<SessionResponse> {
  const user = await context.repositories.accounts.findUserByEmail(email);
  await consumeCode(context, { email, requesterId: null }, user?.id ?? null, code);
  if (!user) throw new AppError('INVALID_CODE', 'code belongs to no account');
  if (user.suspendedAt) throw new AppError('ACCOUNT_SUSPENDED', 'The account is suspended');

  return startSession(context.repositories, user, {
    deviceName: deviceName ?? null,
    createdAt: context.clock.now(),
  });
}

export async function sendAddEmailCode(
  context: AppContext,
  userId: string,
  email: string,
): Promise<void> {
  const code = await issueCode(context, { email, requesterId: userId }, userId);
  await deliverMail(context, { to: email, ...renderAddEmailMail(code) });
}

/** Only someone who can read the address's mail learns that another account has it. */
export async function addEmailWithCode(
  context: AppContext,
  { token, user }: Session,
  { email, code }: VerifyCodeRequest,
): Promise<SessionResponse> {
  await consumeCode(context, { email, requesterId: user.id }, user.id, code);
  const isStored = await context.repositories.accounts.setEmail(user.id, email);
  if (!isStored) throw new AppError('EMAIL_TAKEN', 'Another account has this email address');

  const previousEmail = user.email;
  if (previousEmail !== null && previousEmail !== email) {
    const body = renderAddressReplacedMail(user.username, context.config.supportEmail);
    context.tasks.startTask('notifyReplacedAddress', () =>
      deliverMail(context, { to: previousEmail, ...body }),
    );
  }
  return { token, user: toUser({ ...user, email }) };
}
