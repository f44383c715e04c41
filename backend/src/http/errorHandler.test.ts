import supertest from 'supertest';

import { setUpTestBackend } from '../../../test/backend/testBackend';
import { createTestChat } from '../../../test/factories/chats';
import { createTestUser } from '../../../test/factories/users';

const backend = setUpTestBackend('memory', { rateLimitMultiplier: 0.01 });

it('answers malformed JSON with 400', async () => {
  const response = await supertest(backend.url).post('/api/accounts').type('json').send('{"user');

  expect(response.status).toBe(400);
  expect(response.body.error.code).toBe('INVALID_INPUT');
});

it('answers an oversized body with 413', async () => {
  const response = await backend.anonymous.post('/accounts', { username: 'a'.repeat(200_000) });

  expect(response.status).toBe(413);
});

it('answers a malformed percent-encoding with 400', async () => {
  const response = await backend.anonymous.get('/usernames/%E0%A4/available');

  expect(response.status).toBe(400);
});

it('names the invalid field', async () => {
  const response = await backend.anonymous.post('/accounts', { username: 7 });

  expect(response.body.error.details).toEqual([expect.objectContaining({ field: 'username' })]);
});

it('answers an unknown route with the error envelope', async () => {
  const user = await createTestUser(backend);

  const response = await user.get('/unknown');

  expect(response.body.error.code).toBe('ROUTE_NOT_FOUND');
});

it('sends Retry-After with a rate limit refusal', async () => {
  const user = await createTestUser(backend);
  await createTestChat(user);

  const response = await user.post('/chats', { name: 'Second', privacy: 'public' });

  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});
