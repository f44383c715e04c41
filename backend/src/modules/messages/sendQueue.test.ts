import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { createTestChat } from '../../../../test/factories/chats';
import {
  createTestConversation,
  listTestMessages,
  trySendMessage,
} from '../../../../test/factories/messages';
import { getPartition } from './sendQueue.service';

const backend = setUpTestBackend();

/** `sendElsewhere` goes through the shared batch, so earlier sends have then left that batch. */
async function createTwoChats() {
  const { admin, adminSocket, chatId } = await createTestConversation(backend);
  let otherChat = await createTestChat(admin);
  while (getPartition(otherChat.id) !== getPartition(chatId)) {
    otherChat = await createTestChat(admin);
  }
  return {
    admin,
    chatId,
    sendText: (text: string) => trySendMessage(adminSocket, { chatId, text }),
    sendElsewhere: () => trySendMessage(adminSocket, { chatId: otherChat.id }),
  };
}

it('does not delay other chats while one is locked', async () => {
  const { chatId, sendElsewhere, sendText } = await createTwoChats();

  const { blockedSend, otherStatus } = await backend.context.repositories.runInTransaction(
    async ({ chats }) => {
      await chats.lockChat(chatId);
      return { blockedSend: sendText('Goal'), otherStatus: await sendElsewhere() };
    },
  );

  expect(otherStatus.status).toBe('sent');
  expect((await blockedSend).status).toBe('sent');
});

it('keeps the order of messages sent during and after a lock', async () => {
  const { admin, chatId, sendElsewhere, sendText } = await createTwoChats();
  const sends: Promise<unknown>[] = [];

  await backend.context.repositories.runInTransaction(async ({ chats }) => {
    await chats.lockChat(chatId);
    for (const text of ['1', '2']) {
      sends.push(sendText(text));
      await sendElsewhere();
    }
  });
  await Promise.all([...sends, sendText('3')]);

  expect((await listTestMessages(admin, chatId)).map(({ text }) => text)).toEqual(['3', '2', '1']);
});

it('refuses a message whose chat is deleted while it waits', async () => {
  const { chatId, sendElsewhere, sendText } = await createTwoChats();

  const { blockedSend } = await backend.context.repositories.runInTransaction(async ({ chats }) => {
    await chats.deleteChats([chatId]);
    return { blockedSend: sendText('Goal'), otherStatus: await sendElsewhere() };
  });

  expect(await blockedSend).toMatchObject({ error: { code: 'CHAT_NOT_FOUND' } });
});
