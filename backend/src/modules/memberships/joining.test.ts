import { range } from 'es-toolkit';

import { countQueries } from '../../../../test/backend/countQueries';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { createTestGroup } from '../../../../test/factories/chats';
import { createTestUser } from '../../../../test/factories/users';
import { joinChats } from './joining.service';

const backend = setUpTestBackend();

async function createJoin(chatId: string, inviteToken?: string | null) {
  return { chatId, inviteToken, userId: (await createTestUser(backend)).id };
}

it('stores 20 joins of one chat in one transaction of five statements', async () => {
  const { admin, chat } = await createTestGroup(backend);
  const joins = await Promise.all(range(20).map(() => createJoin(chat.id)));

  const queryCount = await countQueries(() => joinChats(backend.context, joins));

  expect(queryCount).toBe(5);
  expect((await admin.get(`/chats/${chat.id}`)).body.memberCount).toBe(22);
});

it('counts a user who joins twice in one list once', async () => {
  const { admin, chat } = await createTestGroup(backend);
  const join = await createJoin(chat.id);

  await joinChats(backend.context, [join, { ...join }]);

  expect((await admin.get(`/chats/${chat.id}`)).body.memberCount).toBe(3);
});

it("does not admit a user on another user's invite token", async () => {
  const { admin, chat } = await createTestGroup(backend, { privacy: 'private' });
  const uninvitedJoin = await createJoin(chat.id);

  const errors = await joinChats(backend.context, [
    await createJoin(chat.id, chat.inviteToken),
    uninvitedJoin,
  ]);

  expect([...errors]).toMatchObject([[uninvitedJoin, { code: 'INVALID_INVITE' }]]);
  expect((await admin.get(`/chats/${chat.id}`)).body.memberCount).toBe(3);
});

it('does not fail the joins of one chat because another is missing', async () => {
  const { chat } = await createTestGroup(backend);
  const failingJoin = await createJoin(crypto.randomUUID());

  const errors = await joinChats(backend.context, [failingJoin, await createJoin(chat.id)]);

  expect([...errors.keys()]).toEqual([failingJoin]);
});
