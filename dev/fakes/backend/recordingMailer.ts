import type { Mail, Mailer } from '../../../backend/src/modules/email/mailer';

export interface RecordingMailer extends Mailer {
  sentMails: Mail[];
  /** While set, `sendMail` rejects with it. */
  failure: Error | null;
}

export function createRecordingMailer(): RecordingMailer {
  const mailer: RecordingMailer = {
    sentMails: [],
    failure: null,
    async sendMail(mail) {
      if (mailer.failure) throw mailer.failure;
      mailer.sentMails.push(mail);
    },
  };
  return mailer;
}
