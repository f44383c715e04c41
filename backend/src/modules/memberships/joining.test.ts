import { range } from 'es-toolkit';

import { countQueries } from '../../../../test/backend/countQueries';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { createTestChat, createTestGroup, joinTestChat } from '../../../../test/factories/chats';
import { createTestUser } from '../../../../test/factories/users';
import { joinChat } from './joining.service';

const backend = setUpTestBackend();

async function createJoin(chatId: string, inviteToken?: string | null) {
  return { chatId, inviteToken, userId: (await createTestUser(backend)).id };
}

it('stores 20 joins of one chat in one transaction of five statements', async () => {
  const { admin, chat } = await createTestGroup(backend);
  const joins = await Promise.all(range(20).map(() => createJoin(chat.id)));

  const queryCount = await countQueries(() => joinChat(backend.context, chat.id, joins));

  expect(queryCount).toBe(5);
  expect((await admin.get(`/chats/${chat.id}`)).body.memberCount).toBe(22);
});

it('counts a user who joins twice in one list once', async () => {
  const { admin, chat } = await createTestGroup(backend);
  const join = await createJoin(chat.id);

  await joinChat(backend.context, chat.id, [join, { ...join }]);

  expect((await admin.get(`/chats/${chat.id}`)).body.memberCount).toBe(3);
});

it("does not admit a user on another user's invite token", async () => {
  const { admin, chat } = await createTestGroup(backend, { privacy: 'private' });
  const uninvitedJoin = await createJoin(chat.id);

  const refusals = await joinChat(backend.context, chat.id, [
    await createJoin(chat.id, chat.inviteToken),
    uninvitedJoin,
  ]);

  expect([...refusals]).toMatchObject([[uninvitedJoin, { code: 'INVALID_INVITE' }]]);
  expect((await admin.get(`/chats/${chat.id}`)).body.memberCount).toBe(3);
});

it('does not delay the joins of other chats while one is locked', async () => {
  const { admin, chat } = await createTestGroup(backend);
  const otherChat = await createTestChat(admin);
  const user = await createTestUser(backend);

  const { blockedJoin, otherJoin } = await backend.context.repositories.runInTransaction(
    async ({ chats }) => {
      await chats.lockChat(chat.id);
      return {
        blockedJoin: joinTestChat(user, chat),
        otherJoin: await joinTestChat(user, otherChat),
      };
    },
  );

  expect([otherJoin, await blockedJoin]).toMatchObject([
    { role: 'publisher' },
    { role: 'publisher' },
  ]);
});
