import { withTimeout } from 'es-toolkit';
import { createTransport } from 'nodemailer';

/** Below the app's request timeout, so that the app can report the actual failure. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(
  smtpUrl: string,
  mailFrom: string,
  timeoutMs: number = SMTP_TIMEOUT_MS,
): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      dnsTimeout: timeoutMs,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    },
    { from: mailFrom },
  );
  return {
    async sendMail(mail) {
      // The transport's timeouts close a stalled connection, but each covers only one step.
      await withTimeout(() => transport.sendMail(mail), timeoutMs);
    },
  };
}
