import { noop, range } from 'es-toolkit';

import { RATE_LIMITS } from '../../backend/src/rateLimiter';
import { connectTestSocket } from '../backend/testSocket';
import { createTestChannel } from '../factories/channels';
import { createTestConversation, sendTestMessage } from '../factories/messages';
import { createTestUser } from '../factories/users';
import { spawnBuiltBackend } from './builtBackend';
import { startCluster, stopCluster, type TestCluster } from './testCluster';

let cluster: TestCluster;

beforeAll(async () => {
  cluster = await startCluster();
  await cluster.redis.stop();
});
afterAll(stopCluster);

it('delivers messages within an instance', async () => {
  const { adminSocket, chatId, memberSocket } = await createTestConversation(cluster.first);

  const id = await sendTestMessage(adminSocket, { chatId });

  expect(await memberSocket.waitForEvent('message.new')).toMatchObject({ messages: [{ id }] });
});

it('ends delivery to a removed member on the same instance', async () => {
  const { admin, adminSocket, chatId, member, memberSocket } = await createTestConversation(
    cluster.first,
  );

  await admin.delete(`/chats/${chatId}/members/${member.id}`).expect(204);

  await sendTestMessage(adminSocket, { chatId });
  await memberSocket.flushEvents();
  expect(memberSocket.getEvents('message.new')).toEqual([]);
});

it('closes a chat that turns private to a reader on the same instance', async () => {
  const { admin, chatId } = await createTestConversation(cluster.first);
  const reader = await connectTestSocket(await createTestUser(cluster.first));
  await reader.socket.emitWithAck('chat.subscribe', { chatId });

  await admin.patch(`/chats/${chatId}`, { privacy: 'private' }).expect(200);

  expect(await reader.waitForEvent('chat.closed')).toEqual({ chatId, reason: 'madePrivate' });
});

it('enforces rate limits per instance', async () => {
  const user = await createTestUser(cluster.first);
  await Promise.all(range(RATE_LIMITS.channelsPerUser.count).map(() => createTestChannel(user)));

  const response = await user.post('/channels', { name: 'One more', privacy: 'public' });

  expect(response.status).toBe(429);
});

it('shuts down cleanly', async () => {
  expect(await cluster.second.stop('SIGTERM')).toBe(0);
});

it('refuses to start, and names REDIS_URL', async () => {
  const backend = spawnBuiltBackend(cluster.environment, noop);

  await expect(backend.listening.finally(backend.stop)).rejects.toThrow('set REDIS_URL');
});
