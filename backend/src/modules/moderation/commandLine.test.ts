import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import { createTestChannel, createTestPost } from '../../../../test/factories/channels';
import { createTestGroup } from '../../../../test/factories/chats';
import { fetchImage, uploadTestImage } from '../../../../test/factories/images';
import { sendTestMessage } from '../../../../test/factories/messages';
import { createTestUser } from '../../../../test/factories/users';
import { createSocketServer } from '../../realtime/socketServer';
import { parseCommand } from './commandLine';
import { runPendingActions } from './moderationActions.service';

const DAY_MS = 24 * 60 * 60 * 1000;
const JOB_INTERVAL_MS = 20;

const backend = setUpTestBackend();

/** Like the tool's process, the command shares the server's data but not its sockets. */
async function runCommand(...commandArguments: string[]) {
  return parseCommand(commandArguments)?.({ ...backend.context, io: createSocketServer() });
}

async function createReportedMessage(text = 'Buy now') {
  const { admin: reporter, chat, member: author } = await createTestGroup(backend);
  const image = await uploadTestImage(author);
  const authorSocket = await connectTestSocket(author);
  const messageId = await sendTestMessage(authorSocket, {
    chatId: chat.id,
    text,
    imageId: image.id,
  });
  const response = await reporter.post('/reports', { messageId, reason: 'spam' }).expect(201);
  return { reporter, chat, image, messageId, reportId: response.body.id };
}

describe('reports', () => {
  it('lists an open report with its target', async () => {
    const { messageId, reportId } = await createReportedMessage();

    const output = await runCommand('list');

    expect(output).toContain(`Report ${reportId} (open)`);
    expect(output).toContain(`message ${messageId}`);
  });

  it('says when the list is cut short', async () => {
    const { reporter, chat } = await createReportedMessage();
    await reporter.post('/reports', { chatId: chat.id, reason: 'spam' });

    expect(await runCommand('list', '--limit', '1')).toContain('There are more');
  });

  it('prints evidence without its control characters', async () => {
    const { reportId } = await createReportedMessage('Buy\u001b[2J\nnow\u202e');

    const output = await runCommand('show', reportId);

    expect(output).toContain('@tomas_k: [image] "Buy\\u001b[2J\\nnow\uFFFD"');
  });

  it('writes the evidence image to a file', async () => {
    const { image, reportId } = await createReportedMessage();
    const outputDirectory = await mkdtemp(path.join(tmpdir(), 'samesky-'));
    const imagePath = path.join(outputDirectory, 'evidence.jpg');

    await runCommand('show', reportId, '--save-image', imagePath);

    const file = await readFile(imagePath);
    await rm(outputDirectory, { recursive: true });
    expect(file).toEqual((await fetchImage(backend, image.thumbnailUrl)).body);
  });

  it('moves a resolved report out of the open list', async () => {
    const { reportId } = await createReportedMessage();

    await runCommand('resolve', reportId);

    expect(await runCommand('list')).toBe('No open reports.');
    expect(await runCommand('list', '--resolved')).toContain(reportId);
  });

  it('erases the evidence 90 days after the resolution', async () => {
    const { reportId } = await createReportedMessage();
    await runCommand('resolve', reportId);

    await backend.advanceTime(91 * DAY_MS);

    expect(await runCommand('show', reportId)).toContain('Evidence: erased');
  });

  it('keeps the evidence of an open report', async () => {
    const { reportId } = await createReportedMessage();

    await backend.advanceTime(91 * DAY_MS);

    expect(await runCommand('show', reportId)).toContain('Buy now');
  });
});

describe('with a running server', () => {
  let jobTimer: NodeJS.Timeout;

  beforeEach(() => {
    const { context } = backend;
    const startJob = () => context.tasks.startTask('job', () => runPendingActions(context));
    jobTimer = setInterval(startJob, JOB_INTERVAL_MS);
  });
  afterEach(() => clearInterval(jobTimer));

  it('removes a message from connected devices', async () => {
    const { reporter, messageId } = await createReportedMessage();
    const socket = await connectTestSocket(reporter);

    await runCommand('remove', 'message', messageId);

    expect(await socket.waitForEvent('message.deleted')).toMatchObject({ messageId });
  });

  it('closes a removed chat on connected devices', async () => {
    const { chat, member } = await createTestGroup(backend);
    const socket = await connectTestSocket(member);

    await runCommand('remove', 'chat', chat.id);

    expect(await socket.waitForEvent('chat.closed')).toEqual({
      chatId: chat.id,
      reason: 'deleted',
    });
  });

  it('removes a post', async () => {
    const owner = await createTestUser(backend);
    const channel = await createTestChannel(owner);
    const post = await createTestPost(owner, channel);

    await runCommand('remove', 'post', post.id);

    expect((await owner.get(`/channels/${channel.id}/posts`)).body.items).toEqual([]);
  });

  it('removes a channel', async () => {
    const owner = await createTestUser(backend);
    const channel = await createTestChannel(owner);

    await runCommand('remove', 'channel', channel.id);

    expect((await owner.get(`/channels/${channel.id}`)).status).toBe(404);
  });

  it('removes an avatar', async () => {
    const user = await createTestUser(backend, 'mira');
    const image = await uploadTestImage(user);
    await user.patch('/me', { avatarImageId: image.id });

    await runCommand('remove', 'avatar', '@Mira');

    expect((await fetchImage(backend, image.url)).status).toBe(404);
  });

  it('removes an account', async () => {
    const user = await createTestUser(backend, 'mira');

    await runCommand('remove', 'account', 'mira');

    expect(await backend.context.repositories.accounts.findUserById(user.id)).toBeNull();
  });

  it("closes a suspended user's sockets and refuses new ones", async () => {
    const user = await createTestUser(backend, 'mira');
    const socket = await connectTestSocket(user);

    await runCommand('suspend', 'mira');

    expect(await socket.waitForDisconnect()).toBe('io server disconnect');
    await expect(connectTestSocket(user)).rejects.toThrow('suspended');
  });

  it('refuses requests from suspension until its end', async () => {
    const user = await createTestUser(backend, 'mira');
    await runCommand('suspend', 'mira');
    const suspendedResponse = await user.get('/chats');

    await runCommand('unsuspend', 'mira');

    expect(suspendedResponse.body.error.code).toBe('ACCOUNT_SUSPENDED');
    expect((await user.get('/chats')).status).toBe(200);
  });

  it.each([
    [[], 1],
    [['--remove-content'], 0],
  ])('suspends with the options %j and leaves %i messages', async (options, expectedCount) => {
    const { reporter, chat } = await createReportedMessage();

    await runCommand('suspend', 'tomas_k', ...options);

    const response = await reporter.get(`/chats/${chat.id}/messages`);
    expect(response.body.items).toHaveLength(expectedCount);
  });
});

describe('without a running server', () => {
  it('removes content and its image files itself', async () => {
    const { messageId } = await createReportedMessage();

    const output = await runCommand('remove', 'message', messageId);

    expect(output).toBe(`Removed message ${messageId}.`);
    expect(backend.imageStore.files.size).toBe(0);
  });

  it('leaves an action that a crashed server had claimed to the next one', async () => {
    const { chat, member } = await createTestGroup(backend);
    const { reports } = backend.context.repositories;
    const now = backend.clock.now();
    await reports.insertAction(
      { id: crypto.randomUUID(), kind: 'removeChat', targetId: chat.id },
      now,
    );
    await reports.claimNextAction(now, now);

    await backend.advanceTime(61_000);

    expect((await member.get(`/chats/${chat.id}`)).status).toBe(404);
  });
});

it.each([
  ['ban mira', 'Unknown or incomplete command "ban mira"'],
  ['remove message', 'Unknown or incomplete command'],
  ['list --limit many', '--limit must be a positive integer'],
  ['show 42', 'Expected a UUID, but got "42"'],
  ['resolve 00000000-0000-0000-0000-000000000000', 'No report has the id'],
  ['remove post 00000000-0000-0000-0000-000000000000', 'No post has the id'],
  ['suspend nobody', 'No user has the username "nobody"'],
])('names the cause when "%s" fails', async (commandLine, expectedMessage) => {
  await expect(runCommand(...commandLine.split(' '))).rejects.toThrow(expectedMessage);
});
