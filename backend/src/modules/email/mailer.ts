import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, mailFrom: string): Mailer {
  const transport = createTransport(smtpUrl, { from: mailFrom });
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
