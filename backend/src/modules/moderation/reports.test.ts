import type { ReportTarget } from '@samesky/contract';

import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import { createTestChannel, createTestPost } from '../../../../test/factories/channels';
import { createTestChat, joinTestChat } from '../../../../test/factories/chats';
import { fetchImage, uploadTestImage } from '../../../../test/factories/images';
import { sendTestMessage } from '../../../../test/factories/messages';
import { createAdultUser, createTestMatch } from '../../../../test/factories/selfie';
import type { TestUser } from '../../../../test/factories/users';

describe.each(STORES)('reports on %s', store => {
  const backend = setUpTestBackend(store, { rateLimitMultiplier: 1 });
  let reporter: TestUser;
  let author: TestUser;

  beforeEach(async () => {
    reporter = await createAdultUser(backend, 'mira');
    author = await createAdultUser(backend, 'tomas_k');
  });

  const sendReport = (target: object) => reporter.post('/reports', { reason: 'spam', ...target });

  async function createReport(target: ReportTarget) {
    const response = await sendReport(target).expect(201);
    return backend.context.repositories.reports.findReport(response.body.id);
  }

  async function sendMessage(sender: TestUser, chatId: string, text: string, imageId?: string) {
    return sendTestMessage(await connectTestSocket(sender), { chatId, text, imageId });
  }

  it('keeps the text of a reported message after its deletion', async () => {
    const messageId = await sendMessage(author, (await createTestChat(author)).id, 'Buy now');
    await createReport({ messageId });

    await author.delete(`/messages/${messageId}`).expect(204);

    expect(await backend.context.repositories.reports.listOpenReports(10)).toMatchObject([
      { targetUserId: author.id, evidence: [{ authorUsername: 'tomas_k', text: 'Buy now' }] },
    ]);
  });

  it('keeps a copy of a reported image without keeping its URL alive', async () => {
    const image = await uploadTestImage(author);
    const thumbnailFile = (await fetchImage(backend, image.thumbnailUrl)).body;
    const messageId = await sendMessage(
      author,
      (await createTestChat(author)).id,
      'Look',
      image.id,
    );
    const reportId = (await sendReport({ messageId })).body.id;

    await author.delete(`/messages/${messageId}`);

    expect((await fetchImage(backend, image.url)).status).toBe(404);
    expect(await backend.context.repositories.reports.findEvidenceImage(reportId)).toEqual(
      thumbnailFile,
    );
  });

  it('copies a reported post', async () => {
    const post = await createTestPost(author, await createTestChannel(author), { text: 'Buy now' });

    const report = await createReport({ postId: post.id });

    expect(report).toMatchObject({ targetKind: 'post', evidence: [{ text: 'Buy now' }] });
  });

  it('copies the name and the last messages of a reported chat', async () => {
    const chat = await createTestChat(author);
    await sendMessage(author, chat.id, 'Buy now');

    const report = await createReport({ chatId: chat.id });

    expect(report?.evidence).toMatchObject([
      { text: 'Harbour sunsets | sunset' },
      { text: 'Buy now' },
    ]);
  });

  it('copies the name and the description of a reported channel', async () => {
    const channel = await createTestChannel(author, { description: 'Buy now' });

    const report = await createReport({ channelId: channel.id });

    expect(report?.evidence).toMatchObject([{ text: 'Chasing Light | sunset | Buy now' }]);
  });

  it("copies only the reported user's messages from a group", async () => {
    const chat = await createTestChat(author);
    await joinTestChat(reporter, chat);
    await sendMessage(author, chat.id, 'Buy now');
    await sendMessage(reporter, chat.id, 'No thanks');

    const report = await createReport({ targetUserId: author.id, chatId: chat.id });

    expect(report?.evidence).toMatchObject([{ text: 'Buy now' }]);
  });

  it('copies the last 20 texts of a selfie room before it is deleted', async () => {
    const { chatId } = await createTestMatch(reporter, author);
    const authorSocket = await connectTestSocket(author);
    const texts = Array.from({ length: 21 }, (_, index) => `Message ${index}`);
    for (const text of texts) await sendTestMessage(authorSocket, { chatId, text });
    await sendMessage(reporter, chatId, 'Stop');

    const report = await createReport({ targetUserId: author.id, chatId });

    expect(report?.evidence?.map(item => item.text)).toEqual([...texts.slice(2), 'Stop']);
    expect((await author.get(`/chats/${chatId}`)).status).toBe(404);
  });

  it('accepts the report of a user whose selfie room no longer exists', async () => {
    const report = await createReport({ targetUserId: author.id, chatId: crypto.randomUUID() });

    expect(report?.targetUserId).toBe(author.id);
  });

  it('takes no evidence from a chat that the reporter cannot read', async () => {
    const chat = await createTestChat(author, { privacy: 'private' });
    await sendMessage(author, chat.id, 'Secret');

    const report = await createReport({ targetUserId: author.id, chatId: chat.id });

    expect(report).toMatchObject({ chatId: null, evidence: [] });
  });

  it('treats the report of a selfie room as a report of the partner', async () => {
    const { chatId } = await createTestMatch(reporter, author);

    const report = await createReport({ chatId });

    expect(report).toMatchObject({ targetKind: 'user', targetUserId: author.id, chatId });
  });

  it('ignores the targets that are null', async () => {
    const report = await createReport({ targetUserId: author.id, chatId: null, messageId: null });

    expect(report).toMatchObject({ targetKind: 'user', targetUserId: author.id });
  });

  it.each([
    ['chatId', 'CHAT_NOT_FOUND'],
    ['messageId', 'MESSAGE_NOT_FOUND'],
  ] as const)("answers an outsider's %s of a private chat with %s", async (field, code) => {
    const { id: chatId } = await createTestChat(author, { privacy: 'private' });
    const ids = { chatId, messageId: await sendMessage(author, chatId, 'Secret') };

    const response = await sendReport({ [field]: ids[field] });

    expect(response.body.error.code).toBe(code);
  });

  it.each([
    ['channelId', 'CHANNEL_NOT_FOUND'],
    ['postId', 'POST_NOT_FOUND'],
  ] as const)("answers an outsider's %s of a private channel with %s", async (field, code) => {
    const channel = await createTestChannel(author, { privacy: 'private' });
    const ids = { channelId: channel.id, postId: (await createTestPost(author, channel)).id };

    const response = await sendReport({ [field]: ids[field] });

    expect(response.body.error.code).toBe(code);
  });

  it.each([
    ['no target', {}],
    ['a blank reason', { chatId: crypto.randomUUID(), reason: ' ' }],
    ['a malformed user id beside a chat id', { targetUserId: 'mira', chatId: crypto.randomUUID() }],
  ])('rejects a report with %s', async (_description, body) => {
    expect((await sendReport(body)).body.error.code).toBe('INVALID_INPUT');
  });

  it('rejects a report of oneself', async () => {
    expect((await sendReport({ targetUserId: reporter.id })).body.error.code).toBe('INVALID_INPUT');
  });

  it('limits the reports of one user', async () => {
    const target = { targetUserId: author.id };
    await Promise.all(Array.from({ length: 20 }, () => sendReport(target).expect(201)));

    expect((await sendReport(target)).body.error.code).toBe('RATE_LIMITED');
  });
});
