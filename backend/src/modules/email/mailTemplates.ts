import { EMAIL_CODE_LIFETIME_MINUTES } from '@samesky/contract';
import { compact, escape } from 'es-toolkit';

import type { Mail } from './mailer';

type MailBody = Omit<Mail, 'to'>;

interface MailContent {
  subject: string;
  heading: string;
  introduction: string;
  code?: string;
  footnote: string;
}

/** Mail clients ignore most style sheets, so this is a table with inline styles. */
function renderHtml({ heading, introduction, code, footnote }: MailContent): string {
  const codeBlock = code
    ? `<p style="margin:24px 0 0;padding:20px 0;border-radius:16px;background:#080c2a;text-align:center;font-size:36px;line-height:40px;font-weight:700;letter-spacing:8px;color:#ffffff">${escape(code)}</p>`
    : '';
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escape(heading)}</title></head>
<body style="margin:0;padding:24px 12px;background:#080c2a">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:440px;font-family:Helvetica,Arial,sans-serif">
<tr><td style="padding:24px 28px;border-radius:24px 24px 0 0;background:#f0567a;background:linear-gradient(100deg,#ffc46b,#f0567a);font-size:24px;font-weight:800;color:#080c2a">Samesky</td></tr>
<tr><td style="padding:28px;border-radius:0 0 24px 24px;background:#1b2146">
<h1 style="margin:0;font-size:22px;line-height:28px;color:#ffffff">${escape(heading)}</h1>
<p style="margin:12px 0 0;font-size:16px;line-height:24px;color:#e8eaff">${escape(introduction)}</p>
${codeBlock}
<p style="margin:24px 0 0;font-size:14px;line-height:20px;color:#a6add0">${escape(footnote)}</p>
</td></tr>
</table>
</body>
</html>`;
}

function renderMail(content: MailContent): MailBody {
  const { subject, heading, introduction, code, footnote } = content;
  const text = compact([heading, introduction, code, footnote]).join('\n\n');
  return { subject, text, html: renderHtml(content) };
}

function renderCodeMail(code: string, heading: string, introduction: string): MailBody {
  return renderMail({
    subject: `${code} is your Samesky code`,
    heading,
    introduction,
    code,
    footnote:
      `The code works once and expires in ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Never share it. ` +
      "If you didn't ask for it, you can ignore this email.",
  });
}

export function renderSignInMail(code: string): MailBody {
  return renderCodeMail(code, 'Welcome back', 'Enter this code in Samesky to sign in.');
}

export function renderAddEmailMail(code: string): MailBody {
  return renderCodeMail(
    code,
    'Confirm your email',
    'Enter this code in Samesky to add this address to your account.',
  );
}

export function renderUnknownAddressMail(): MailBody {
  return renderMail({
    subject: 'No Samesky account uses this address',
    heading: "We couldn't find your account",
    introduction:
      'Someone asked to sign in to Samesky with this address, but no account uses it. ' +
      'If you have an account, open Profile on the device where you made it and choose Add email.',
    footnote: "If that wasn't you, you can ignore this email.",
  });
}

export function renderAddressReplacedMail(username: string, supportEmail: string): MailBody {
  return renderMail({
    subject: 'Your Samesky email address was changed',
    heading: 'Your email address was changed',
    introduction: `The Samesky account ${username} now signs in with another address.`,
    footnote: `If that wasn't you, write to ${supportEmail} right away.`,
  });
}
