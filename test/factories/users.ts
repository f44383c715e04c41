import type { SessionResponse } from '@samesky/contract';

import type { RecordingMailer } from '../../dev/fakes/backend/recordingMailer';
import { createTestClient } from '../backend/testClient';

let userCount = 0;

/** A user together with an HTTP client that carries their token. */
export function toTestUser(serverUrl: string, session: SessionResponse) {
  const { token, user } = session;
  return {
    id: user.id,
    username: user.username,
    serverUrl,
    token,
    session,
    ...createTestClient(serverUrl, token),
  };
}

export type TestUser = ReturnType<typeof toTestUser>;

export async function createTestUser(backend: { url: string }, username = `user_${++userCount}`) {
  const response = await createTestClient(backend.url).post('/accounts', { username }).expect(201);
  return toTestUser(backend.url, response.body);
}

interface MailBackend {
  url: string;
  mailer: RecordingMailer;
}

/** The code in the subject of the latest mail to `email`. */
export function getMailedCode({ mailer }: MailBackend, email: string): string {
  const mail = mailer.sentMails.filter(({ to }) => to === email).at(-1);
  const code = mail?.subject.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`The latest mail to ${email} holds no code`);
  return code;
}

export async function addTestEmail(backend: MailBackend, user: TestUser, email: string) {
  await user.post('/email/code', { email }).expect(204);
  const code = getMailedCode(backend, email);
  const response = await user.post('/email/verify', { email, code }).expect(200);
  user.session = response.body;
}

/** Returns the user who has `email`, on another device. */
export async function signInTestUser(backend: MailBackend, email: string, deviceName?: string) {
  const client = createTestClient(backend.url);
  await client.post('/email/code', { email }).expect(204);
  const code = getMailedCode(backend, email);
  const response = await client.post('/email/verify', { email, code, deviceName }).expect(200);
  return toTestUser(backend.url, response.body);
}
