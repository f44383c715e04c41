import { setUpTestBackend } from '../../test/backend/testBackend';
import { createTestGroup } from '../../test/factories/chats';
import { createTestConversation, trySendMessage } from '../../test/factories/messages';

const backend = setUpTestBackend();

it("omits a message's text when PostgreSQL rejects its row", async () => {
  const { adminSocket, chatId } = await createTestConversation(backend);
  await backend.pool.query('ALTER TABLE messages ADD CONSTRAINT rejects_all CHECK (false)');

  await trySendMessage(adminSocket, { chatId, text: 'Meet at gate 7' }).finally(() =>
    backend.pool.query('ALTER TABLE messages DROP CONSTRAINT rejects_all'),
  );

  expect(backend.logLines.join()).toContain('rejects_all');
  expect(backend.logLines.join()).not.toContain('gate 7');
});

it('omits the invite token of a URL', async () => {
  const { chat } = await createTestGroup(backend);

  await backend.anonymous.get(`/invites/${chat.inviteToken}`).expect(200);

  expect(backend.logLines.join()).toContain('/invites/:inviteToken');
  expect(backend.logLines.join()).not.toContain(chat.inviteToken);
});
