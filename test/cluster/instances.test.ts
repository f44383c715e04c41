import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { range } from 'es-toolkit';
import supertest from 'supertest';

import { BACKEND_DIRECTORY } from '../../backend/src/paths';
import { RATE_LIMITS } from '../../backend/src/rateLimiter';
import { connectTestSocket } from '../backend/testSocket';
import {
  createTestChannel,
  createTestComment,
  createTestFollower,
  createTestPost,
} from '../factories/channels';
import { createTestChat, joinTestChat } from '../factories/chats';
import { createTestDm } from '../factories/dmRequests';
import { fetchImage, uploadTestImage } from '../factories/images';
import { listTestMessages, sendTestMessage } from '../factories/messages';
import { createAdultUser, createTestMatch } from '../factories/selfie';
import { createTestUser } from '../factories/users';
import { BASE_ENVIRONMENT } from './builtBackend';
import { startCluster, stopCluster, type TestCluster } from './testCluster';
import { waitUntil } from './waitUntil';

let cluster: TestCluster;

beforeAll(async () => {
  cluster = await startCluster();
});
afterAll(stopCluster);

/** Both users send their requests to the first instance. The peer's socket is on the second. */
async function createSplitChat() {
  const admin = await createTestUser(cluster.first);
  const peer = await createTestUser(cluster.first);
  const chat = await createTestChat(admin);
  const peerSocket = await connectTestSocket(cluster.second.routeUser(peer));

  /** Redis keeps the order of one instance's events, so all earlier ones have then arrived. */
  async function flushPeerEvents() {
    const { id } = await createTestChat(peer);
    await peerSocket.waitForEvent('chat.joined', event => event.chatId === id);
  }

  return {
    admin,
    adminSocket: await connectTestSocket(admin),
    chat,
    chatId: chat.id,
    peer,
    peerSocket,
    flushPeerEvents,
  };
}

describe('delivery across instances', () => {
  it('delivers a message to a member who joined while connected', async () => {
    const { adminSocket, chat, chatId, peer, peerSocket, flushPeerEvents } =
      await createSplitChat();
    await joinTestChat(peer, chat);

    const id = await sendTestMessage(adminSocket, { chatId });

    await flushPeerEvents();
    expect(peerSocket.getEvents('message.new')).toMatchObject([{ messages: [{ id }] }]);
  });

  it('stores a message once when both instances receive it', async () => {
    const { admin, adminSocket, chatId } = await createSplitChat();
    const sockets = [adminSocket, await connectTestSocket(cluster.second.routeUser(admin))];
    const fields = { chatId, clientMessageId: crypto.randomUUID() };

    await Promise.all(sockets.map(socket => sendTestMessage(socket, fields)));

    expect(await listTestMessages(admin, chatId)).toHaveLength(1);
  });

  it('notifies the recipient of a direct message', async () => {
    const { admin, adminSocket, peer, peerSocket } = await createSplitChat();
    const chatId = await createTestDm(peer, admin);

    await sendTestMessage(adminSocket, { chatId, text: 'Gate 7' });

    expect(await peerSocket.waitForEvent('notification.new')).toMatchObject({ preview: 'Gate 7' });
  });

  it('notifies the followers of a post on both instances', async () => {
    const owner = await createTestUser(cluster.first);
    const channel = await createTestChannel(owner);
    const sockets = [
      await connectTestSocket(await createTestFollower(cluster.first, channel)),
      await connectTestSocket(await createTestFollower(cluster.second, channel)),
    ];

    await createTestPost(owner, channel);

    const notifications = await Promise.all(
      sockets.map(socket => socket.waitForEvent('notification.new')),
    );
    expect(notifications).toMatchObject([{ type: 'post' }, { type: 'post' }]);
  });

  it('matches selfie chatters', async () => {
    const waitingUser = await createAdultUser(cluster.first);
    const socket = await connectTestSocket(waitingUser);

    const { chatId } = await createTestMatch(waitingUser, await createAdultUser(cluster.second));

    expect(await socket.waitForEvent('selfie.matched')).toMatchObject({ chatId });
  });

  it('serves an image that the other instance stored', async () => {
    const image = await uploadTestImage(await createTestUser(cluster.first));

    const response = await fetchImage(cluster.second, image.url);

    expect(response.status).toBe(200);
  });
});

describe('revocation across instances', () => {
  it('ends delivery to a removed member', async () => {
    const { admin, adminSocket, chat, chatId, peer, peerSocket, flushPeerEvents } =
      await createSplitChat();
    await joinTestChat(peer, chat);

    await admin.delete(`/chats/${chatId}/members/${peer.id}`).expect(204);

    await sendTestMessage(adminSocket, { chatId });
    await flushPeerEvents();
    expect(peerSocket.getEvents('message.new')).toEqual([]);
  });

  it('ends delivery to the reader of a chat that turns private', async () => {
    const { admin, adminSocket, chatId, peerSocket, flushPeerEvents } = await createSplitChat();
    await peerSocket.socket.emitWithAck('chat.subscribe', { chatId });

    await admin.patch(`/chats/${chatId}`, { privacy: 'private' }).expect(200);

    await sendTestMessage(adminSocket, { chatId });
    await flushPeerEvents();
    expect(peerSocket.getEvents('chat.closed')).toEqual([{ chatId, reason: 'madePrivate' }]);
    expect(peerSocket.getEvents('message.new')).toEqual([]);
  });

  it('ends delivery to the reader of a channel that turns private', async () => {
    const { admin, peerSocket, flushPeerEvents } = await createSplitChat();
    const channel = await createTestChannel(admin);
    const post = await createTestPost(admin, channel);
    await flushPeerEvents();
    await peerSocket.socket.emitWithAck('channel.subscribe', { channelId: channel.id });
    await peerSocket.socket.emitWithAck('chat.subscribe', { chatId: post.discussionChatId });

    await admin.patch(`/channels/${channel.id}`, { privacy: 'private' }).expect(200);

    await createTestPost(admin, channel);
    await createTestComment(admin, post);
    await flushPeerEvents();
    expect(peerSocket.getEvents('channel.closed')).toMatchObject([{ reason: 'madePrivate' }]);
    expect(peerSocket.getEvents('post.new')).toEqual([]);
    expect(peerSocket.getEvents('message.new')).toEqual([]);
  });

  it('disconnects a session that signs out', async () => {
    const { peer, peerSocket } = await createSplitChat();
    const email = 'mira@samesky.test';
    const [code] = await Promise.all([
      cluster.mailServer.waitForCode(),
      peer.post('/email/code', { email }),
    ]);
    await peer.post('/email/verify', { email, code }).expect(200);

    await peer.delete('/sessions/current').expect(204);

    expect(await peerSocket.waitForDisconnect()).toBe('io server disconnect');
  });

  it('disconnects a user whom the moderation tool suspends', async () => {
    const { peer, peerSocket } = await createSplitChat();
    const sockets = [peerSocket, await connectTestSocket(peer)];

    await promisify(execFile)(process.execPath, ['dist/moderate.js', 'suspend', peer.username], {
      cwd: BACKEND_DIRECTORY,
      env: { ...BASE_ENVIRONMENT, ...cluster.environment },
    });

    for (const socket of sockets)
      expect(await socket.waitForDisconnect()).toBe('io server disconnect');
  });
});

describe('shared state', () => {
  it('shares rate limits', async () => {
    const user = await createTestUser(cluster.first);
    await Promise.all(range(RATE_LIMITS.channelsPerUser.count).map(() => createTestChannel(user)));

    const response = await cluster.second
      .routeUser(user)
      .post('/channels', { name: 'One more', privacy: 'public' });

    expect(response.status).toBe(429);
  });

  it('drains an outbox of 100 messages in order', async () => {
    const { admin, adminSocket, chatId } = await createSplitChat();

    const ids = await Promise.all(range(100).map(() => sendTestMessage(adminSocket, { chatId })));

    const messages = await listTestMessages(admin, chatId, { limit: 100 });
    expect(messages.map(({ id }) => id).reverse()).toEqual(ids);
  });

  it('applies each migration once', () => {
    const logLines = [...cluster.first.logLines, ...cluster.second.logLines];

    const migrationLines = logLines.filter(line => line.includes('Migration applied'));

    expect(migrationLines).toHaveLength(
      readdirSync(path.join(BACKEND_DIRECTORY, 'migrations')).length,
    );
  });

  it('runs a scheduled job on one instance', async () => {
    const series = 'samesky_job_runs_total{name="purgeOldNotifications"}';

    await waitUntil(async () => {
      const runCounts = [
        await cluster.first.readMetric(series),
        await cluster.second.readMetric(series),
      ];

      expect(runCounts.sort()).toEqual([0, 1]);
    });
  });
});

describe('metrics', () => {
  it('counts sent messages', async () => {
    const series = 'samesky_socket_events_total{event="message.send",outcome="ok"}';
    const { adminSocket, chatId } = await createSplitChat();
    const previousCount = await cluster.first.readMetric(series);

    await sendTestMessage(adminSocket, { chatId });

    expect(await cluster.first.readMetric(series)).toBe(previousCount + 1);
  });

  it('labels a request with its route pattern', async () => {
    const labels = 'method="GET",route="/invites/:inviteToken",status="404"';

    await supertest(cluster.first.url).get('/api/invites/unknown');

    expect(
      await cluster.first.readMetric(`samesky_http_request_duration_seconds_count{${labels}}`),
    ).toBe(1);
  });

  it.each(['/metrics', '/api/metrics'])(
    'serves no metrics at %s on the public port',
    async urlPath => {
      const response = await supertest(cluster.first.url).get(urlPath);

      expect(response.text).not.toContain('samesky_connected_sockets');
    },
  );
});
