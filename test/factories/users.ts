import type { SessionResponse } from '@samesky/contract';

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
