import { setUpTestBackend, STORES, type TestBackend } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import { createTestCapture } from '../../../../test/factories/captures';
import {
  createTestChannel,
  createTestPost,
  followTestChannel,
} from '../../../../test/factories/channels';
import { createTestChat, createTestGroup } from '../../../../test/factories/chats';
import { createTestDm } from '../../../../test/factories/dmRequests';
import { uploadTestImage } from '../../../../test/factories/images';
import { sendTestMessage } from '../../../../test/factories/messages';
import { createAdultUser, createTestMatch } from '../../../../test/factories/selfie';
import { addTestEmail, createTestUser, signInTestUser } from '../../../../test/factories/users';

/** The username of the deleted user, and a part of every text that they write. */
const MARKER = 'marker';

/** A user who has left text and an image everywhere that the app allows. */
async function createUserWithContent(backend: TestBackend) {
  const user = await createAdultUser(backend, MARKER);
  const friend = await createAdultUser(backend);
  const userSocket = await connectTestSocket(user);
  const friendSocket = await connectTestSocket(friend);
  const uploadImage = async () => (await uploadTestImage(user)).id;
  const sendMessage = async (chatId: string, parentId?: string) =>
    sendTestMessage(userSocket, { chatId, parentId, text: MARKER, imageId: await uploadImage() });

  await friend.put('/push-token', { token: crypto.randomUUID() }).expect(204);
  await addTestEmail(backend, user, `${MARKER}@example.com`);
  await user.patch('/me', { avatarImageId: await uploadImage() }).expect(200);
  await uploadImage();
  await createTestCapture(user);

  const chat = await createTestChat(user);
  await friend.post(`/chats/${chat.id}/join`, {}).expect(200);
  const friendMessageId = await sendTestMessage(friendSocket, { chatId: chat.id });
  await sendMessage(chat.id, friendMessageId);
  const messageId = await sendMessage(chat.id);
  await sendTestMessage(friendSocket, { chatId: chat.id, parentId: messageId });
  await friend.post('/reports', { messageId, reason: 'spam' }).expect(201);

  const channel = await createTestChannel(user, { imageId: await uploadImage() });
  await followTestChannel(friend, channel);
  await createTestPost(user, channel, { text: MARKER, imageId: await uploadImage() });
  const friendChannel = await createTestChannel(friend);
  await followTestChannel(user, friendChannel);
  await sendMessage((await createTestPost(friend, friendChannel)).discussionChatId);

  await sendMessage(await createTestDm(user, friend));
  await sendMessage((await createTestMatch(user, await createAdultUser(backend))).chatId);
  await backend.advanceTime(1000);
  return user;
}

describe.each(STORES)('account deletion on %s', store => {
  const backend = setUpTestBackend(store);

  it('signs out every device', async () => {
    const phone = await createTestUser(backend);
    await addTestEmail(backend, phone, 'mira@example.com');
    const browser = await signInTestUser(backend, 'mira@example.com');
    const browserSocket = await connectTestSocket(browser);

    await phone.delete('/me').expect(204);

    expect(await browserSocket.waitForDisconnect()).toBe('io server disconnect');
    expect((await browser.get('/me')).status).toBe(401);
  });

  it('frees the username of an account without an email', async () => {
    const user = await createTestUser(backend, 'mira');

    await user.delete('/me').expect(204);

    expect((await backend.anonymous.get('/usernames/mira/available')).body.available).toBe(true);
  });

  it("deletes all of the user's image files", async () => {
    const user = await createUserWithContent(backend);

    await user.delete('/me');

    expect([...backend.imageStore.files.keys()]).toEqual([]);
  });

  it('hands a chat on to another member', async () => {
    const { admin, chat, member } = await createTestGroup(backend);

    await admin.delete('/me');

    const response = await member.get(`/chats/${chat.id}`);
    expect(response.body).toMatchObject({ role: 'admin', memberCount: 1, createdBy: null });
  });

  it('lowers the follower count of a followed channel', async () => {
    const owner = await createTestUser(backend);
    const channel = await createTestChannel(owner);
    const follower = await createTestUser(backend);
    await followTestChannel(follower, channel);

    await follower.delete('/me');

    expect((await owner.get(`/channels/${channel.id}`)).body.followerCount).toBe(0);
  });

  it("drops the user's messages from other members' unread counts", async () => {
    const { admin, chat, member } = await createTestGroup(backend);
    await sendTestMessage(await connectTestSocket(member), { chatId: chat.id });

    await member.delete('/me');

    expect((await admin.get('/chats')).body.items).toMatchObject([{ unreadCount: 0 }]);
  });

  it('finishes a deletion that was interrupted', async () => {
    const user = await createUserWithContent(backend);
    await backend.context.repositories.accountDeletion.startDeletion(user.id, backend.clock.now());

    await backend.advanceTime(6 * 60_000);

    expect(await backend.context.repositories.accounts.findUserById(user.id)).toBeNull();
  });
});

describe('the database after account deletion', () => {
  const backend = setUpTestBackend();

  async function listTablesContaining(text: string) {
    const { rows } = await backend.pool.query(
      `SELECT tablename FROM pg_tables
       WHERE schemaname = 'public'
         AND strpos(table_to_xml(format('%I.%I', schemaname, tablename)::regclass, false, false, '')::text, $1) > 0`,
      [text],
    );
    return rows.map(row => row.tablename);
  }

  it("holds the user's name and texts only as report evidence", async () => {
    const user = await createUserWithContent(backend);

    await user.delete('/me');

    expect(await listTablesContaining(MARKER)).toEqual(['reports']);
  });

  it("holds no reference to the user's id", async () => {
    const user = await createUserWithContent(backend);

    await user.delete('/me');

    expect(await listTablesContaining(user.id)).toEqual([]);
  });
});
