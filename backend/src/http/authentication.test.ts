import { setUpTestBackend } from '../../../test/backend/testBackend';
import { createTestClient } from '../../../test/backend/testClient';
import { connectTestSocket } from '../../../test/backend/testSocket';
import { createTestUser } from '../../../test/factories/users';

const backend = setUpTestBackend();

it('rejects a request without a token', async () => {
  const response = await backend.anonymous.get('/me');

  expect(response.status).toBe(401);
});

it('rejects a request with an unknown token', async () => {
  const response = await createTestClient(backend.url, 'unknown').get('/me');

  expect(response.body.error.code).toBe('UNAUTHENTICATED');
});

it('accepts the HTTP token in the socket handshake', async () => {
  const user = await createTestUser(backend);

  const { socket } = await connectTestSocket(user);

  expect(socket.connected).toBe(true);
});

it('rejects a socket handshake with an unknown token', async () => {
  const connection = connectTestSocket({ serverUrl: backend.url, token: 'unknown' });

  await expect(connection).rejects.toMatchObject({ data: { code: 'UNAUTHENTICATED' } });
});

it('does not store the token itself', async () => {
  const user = await createTestUser(backend);

  const { rows } = await backend.pool.query('SELECT * FROM sessions');

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(user.token);
});

it('logs requests without the token', async () => {
  const user = await createTestUser(backend);

  await user.get('/me');

  expect(backend.logLines.join()).toContain('"route":"/me"');
  expect(backend.logLines.join()).not.toContain(user.token);
});
