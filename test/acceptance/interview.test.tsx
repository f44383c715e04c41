import { screen } from '@testing-library/react-native';

import { launchTestApp } from '../app/testDevice';
import { setUpTestBackend } from '../backend/testBackend';
import { createTestGroup, createTestMember, setTestRole } from '../factories/chats';

const backend = setUpTestBackend();

it('check 6: a subscriber of an interview chat sees a read-only bar instead of the composer', async () => {
  const { chat, member } = await createTestGroup(backend, { type: 'interview' });

  await launchTestApp(backend, member, `/chat/${chat.id}`);

  expect(await screen.findByTestId('readOnlyBar')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('shows the composer to a subscriber who is promoted while the chat is open', async () => {
  const { admin, chat, member } = await createTestGroup(backend, { type: 'interview' });
  await launchTestApp(backend, member, `/chat/${chat.id}`);
  await screen.findByTestId('readOnlyBar');

  await setTestRole(admin, chat, member, 'publisher');

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

it('shows the read-only bar when an open chat becomes an interview', async () => {
  const { admin, chat, member } = await createTestGroup(backend);
  await launchTestApp(backend, member, `/chat/${chat.id}`);
  await screen.findByLabelText('Message');

  await admin.patch(`/chats/${chat.id}`, { type: 'interview' });

  expect(await screen.findByTestId('readOnlyBar')).toBeOnTheScreen();
});

it('shows a new speaker to the audience', async () => {
  const { admin, chat, member } = await createTestGroup(backend, { type: 'interview' });
  const speaker = await createTestMember(backend, chat, 'jun');
  await launchTestApp(backend, member, `/chat/${chat.id}`);
  await screen.findByRole('button', { name: 'Speaker mira' });

  await setTestRole(admin, chat, speaker, 'publisher');

  expect(await screen.findByRole('button', { name: 'Speaker jun' })).toBeOnTheScreen();
});
