import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { addTestEmail, createTestUser } from '../../../../test/factories/users';
import { createSmtpMailer } from './mailer';

const email = 'mira@example.com';
const backend = setUpTestBackend();
let smtpServer: SMTPServer;

beforeEach(async () => addTestEmail(backend, await createTestUser(backend, 'mira'), email));
afterEach(() => new Promise<void>(resolve => smtpServer.close(resolve)));

/** Routes the backend's mail through a local SMTP server. Returns the messages that it receives. */
async function startSmtpServer(options: SMTPServerOptions = {}, timeoutMs?: number) {
  const messages: string[] = [];
  smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, accept) {
      messages.push(await readText(stream));
      accept();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const smtpUrl = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  backend.context.mailer = createSmtpMailer(smtpUrl, 'Samesky <hello@samesky.test>', timeoutMs);
  return messages;
}

it('signs in with the code from the subject of the delivered mail', async () => {
  const messages = await startSmtpServer();
  await backend.anonymous.post('/email/code', { email }).expect(204);
  const code = messages[0]?.match(/^Subject: (\d{6}) is your Samesky code/m)?.[1];

  const response = await backend.anonymous.post('/email/verify', { email, code });

  expect(response.body.user.username).toBe('mira');
});

it('delivers a text and an HTML part from the configured sender', async () => {
  const messages = await startSmtpServer();

  await backend.anonymous.post('/email/code', { email }).expect(204);

  expect(messages[0]).toContain('From: Samesky <hello@samesky.test>');
  expect(messages[0]).toMatch(/Content-Type: text\/plain.*Content-Type: text\/html/s);
});

it('reports a recipient that the SMTP server refuses', async () => {
  await startSmtpServer({
    onRcptTo: (_address, _session, respond) => respond(new Error('Mailbox unavailable')),
  });

  const response = await backend.anonymous.post('/email/code', { email });

  expect(response.body.error.code).toBe('MAIL_FAILED');
});

it('reports an SMTP server that stops answering', async () => {
  await startSmtpServer({ onMailFrom() {} }, 200);

  const response = await backend.anonymous.post('/email/code', { email });

  expect(response.body.error.code).toBe('MAIL_FAILED');
});
