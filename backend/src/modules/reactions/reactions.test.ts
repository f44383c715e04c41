import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { createTestConversation, sendTestMessage } from '../../../../test/factories/messages';

describe.each(STORES)('reactions on %s', store => {
  const backend = setUpTestBackend(store);

  async function createTestMessage() {
    const conversation = await createTestConversation(backend);
    const messageId = await sendTestMessage(conversation.adminSocket, {
      chatId: conversation.chatId,
    });
    return {
      ...conversation,
      messagePath: `/messages/${messageId}`,
      reactionPath: `/messages/${messageId}/reaction`,
    };
  }

  it('marks a reaction as own only for the user who added it', async () => {
    const { admin, member, messagePath, reactionPath } = await createTestMessage();

    const response = await member.put(reactionPath, { emoji: '🔥' });

    expect(response.body.reactions).toEqual([{ emoji: '🔥', count: 1, isOwn: true }]);
    expect((await admin.get(messagePath)).body.reactions[0].isOwn).toBe(false);
  });

  it("replaces the user's earlier reaction", async () => {
    const { member, reactionPath } = await createTestMessage();
    await member.put(reactionPath, { emoji: '🔥' });

    const response = await member.put(reactionPath, { emoji: '👍' });

    expect(response.body.reactions).toMatchObject([{ emoji: '👍', count: 1 }]);
  });

  it('removes a reaction', async () => {
    const { member, reactionPath } = await createTestMessage();
    await member.put(reactionPath, { emoji: '🔥' });

    const response = await member.delete(reactionPath);

    expect(response.body.reactions).toEqual([]);
  });

  it('counts each user once under concurrent requests', async () => {
    const { admin, member, messagePath, reactionPath } = await createTestMessage();

    await Promise.all(
      [admin, admin, member, member].map(user => user.put(reactionPath, { emoji: '🔥' })),
    );

    expect((await admin.get(messagePath)).body.reactions).toMatchObject([{ count: 2 }]);
  });

  it('broadcasts the new totals', async () => {
    const { adminSocket, member, reactionPath } = await createTestMessage();

    await member.put(reactionPath, { emoji: '🔥' });

    expect(await adminSocket.waitForEvent('reaction.updated')).toMatchObject({
      counts: [{ emoji: '🔥', count: 1 }],
      reactionVersion: 1,
    });
  });

  it('rejects text that is not one of the reaction emoji', async () => {
    const { member, reactionPath } = await createTestMessage();

    const response = await member.put(reactionPath, { emoji: 'spam' });

    expect(response.status).toBe(400);
  });

  it('rejects a reaction to a deleted message', async () => {
    const { admin, member, messagePath, reactionPath } = await createTestMessage();
    await admin.delete(messagePath);

    const response = await member.put(reactionPath, { emoji: '🔥' });

    expect(response.status).toBe(404);
  });
});
