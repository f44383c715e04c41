import { linkPaths } from '@samesky/contract';
import { screen } from '@testing-library/react-native';

import { openMessageActions, sendText } from '../app/conversationInteractions';
import { pressButton } from '../app/interactions';
import { launchTestApp } from '../app/testDevice';
import { setUpTestBackend } from '../backend/testBackend';
import { createTestGroup, setTestRole } from '../factories/chats';
import { storeMessages } from '../factories/storeMessages';
import { createTestUser } from '../factories/users';

const ROOT_TEXT = 'From the end of the pier';

const backend = setUpTestBackend();

async function createThread(replyTexts: string[] = []) {
  const { admin, chat, member } = await createTestGroup(backend);
  const [rootId] = await storeMessages(admin, chat, [ROOT_TEXT]);
  await storeMessages(admin, chat, replyTexts, { parentId: rootId });
  return { admin, chat, member, rootId };
}

it('check 7: shows a reply count of 1 on the root after "Reply in thread"', async () => {
  const { chat, member } = await createThread();
  await launchTestApp(backend, member, linkPaths.chat(chat.id));

  await openMessageActions(ROOT_TEXT);
  await pressButton('Reply in thread');
  await sendText('Which pier is this?', 'Reply');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: '1 reply' })).toBeOnTheScreen();
  expect(screen.queryByText('Which pier is this?')).not.toBeOnTheScreen();
});

it('opens the root and its replies from the reply count', async () => {
  const { chat, member } = await createThread(['The old one', 'Past the fish market']);
  await launchTestApp(backend, member, linkPaths.chat(chat.id));

  await pressButton('2 replies');

  expect(await screen.findByText('Past the fish market')).toBeOnTheScreen();
  expect(screen.getByText(ROOT_TEXT)).toBeOnTheScreen();
});

it('shows a guest new replies and their count live', async () => {
  const { admin, chat, rootId } = await createThread();
  await launchTestApp(backend, await createTestUser(backend), linkPaths.thread(chat.id, rootId));
  await screen.findByText('No replies yet');

  await storeMessages(admin, chat, ['The old one'], { parentId: rootId });

  expect(await screen.findByText('The old one')).toBeOnTheScreen();
  expect(await screen.findByText('1 reply · Harbour sunsets')).toBeOnTheScreen();
});

it('keeps the reply count when the root is deleted', async () => {
  const { admin, chat, member, rootId } = await createThread(['The old one']);
  await launchTestApp(backend, member, linkPaths.chat(chat.id));
  await screen.findByText(ROOT_TEXT);

  await admin.delete(`/messages/${rootId}`).expect(204);

  expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1 reply' })).toBeOnTheScreen();
});

it('lets a subscriber of a regular chat reply in a thread', async () => {
  const { admin, chat, member } = await createThread();
  await setTestRole(admin, chat, member, 'subscriber');
  await launchTestApp(backend, member, linkPaths.chat(chat.id));

  await openMessageActions(ROOT_TEXT);
  await pressButton('Reply in thread');
  await sendText('Great shot', 'Reply');

  expect(await screen.findByText('1 reply · Harbour sunsets')).toBeOnTheScreen();
});
