import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl, pressDialogButton } from '../app/interactions';
import { launchTestApp } from '../app/testDevice';
import { setUpTestBackend } from '../backend/testBackend';
import { createTestGroup } from '../factories/chats';
import { createTestDm, createTestDmRequest } from '../factories/dmRequests';
import { createTestUser } from '../factories/users';

const backend = setUpTestBackend();

async function createUserPair() {
  return { user: await createTestUser(backend), mira: await createTestUser(backend, 'mira') };
}

it('check 11: the receiver of a DM request gets a push, accepts, and the DM opens', async () => {
  const { user, mira } = await createUserPair();
  await user.put('/push-token', { token: 'device-token' }).expect(204);
  const { notifications } = await launchTestApp(backend, user);

  await createTestDmRequest(mira, user);
  await waitFor(() => expect(notifications.displayed).toMatchObject([{ path: '/requests' }]));
  await act(async () => notifications.pressNotification('/requests'));
  await pressButton('Accept mira');

  expect(backend.pushGateway.sentPushes).toEqual([
    { userId: user.id, payload: { type: 'dmRequest', sourceName: 'mira', path: '/requests' } },
  ]);
  expect(await screen.findByRole('heading', { name: 'mira' })).toBeOnTheScreen();
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

it("sends a request from a member's sheet", async () => {
  const { admin, chat, member } = await createTestGroup(backend);
  await launchTestApp(backend, member, `/chat/${chat.id}/members`);

  await pressButton(/mira/);
  await pressButton('Request a DM');

  await screen.findByText('Request sent to mira');
  expect(backend.pushGateway.sentPushes).toMatchObject([{ userId: admin.id }]);
});

it('leads from the Chats tab to a request that arrives while it is open', async () => {
  const { user, mira } = await createUserPair();
  await launchTestApp(backend, user, '/chats');
  await screen.findByText('Your chats will show up here');

  await createTestDmRequest(mira, user);
  await pressButton('Message requests');

  expect(await screen.findByRole('button', { name: 'Accept mira' })).toBeOnTheScreen();
});

it('removes a declined request', async () => {
  const { user, mira } = await createUserPair();
  await createTestDmRequest(mira, user);
  await launchTestApp(backend, user, '/requests');

  await pressButton('Decline mira');
  await pressDialogButton('Decline');

  expect(await screen.findByText('No requests')).toBeOnTheScreen();
});

it('removes the request of a sender who is blocked', async () => {
  const { user, mira } = await createUserPair();
  await createTestDmRequest(mira, user);
  await launchTestApp(backend, user, '/requests');

  await pressButton('Options for mira');
  await pressButton('Block');
  await pressDialogButton('Block');

  expect(await screen.findByText('No requests')).toBeOnTheScreen();
});

it('asks for notification permission after an accept', async () => {
  const { user, mira } = await createUserPair();
  await createTestDmRequest(mira, user);
  const { notifications } = await launchTestApp(backend, user, '/requests');
  notifications.permission.status = 'undetermined';

  await pressButton('Accept mira');

  await waitFor(() => expect(notifications.permission.requestCount).toBe(1));
});

it('tells a declined sender that they cannot ask again yet', async () => {
  const { admin: receiver, chat, member: sender } = await createTestGroup(backend);
  const request = await createTestDmRequest(sender, receiver);
  await receiver.post(`/dm-requests/${request.id}/decline`);
  await launchTestApp(backend, sender, `/chat/${chat.id}/members`);

  await pressButton(/mira/);
  await pressButton('Request a DM');

  expect(await screen.findByText(/can't send this person another request yet/)).toBeOnTheScreen();
});

it('opens an existing DM instead of asking again', async () => {
  const { admin, chat, member } = await createTestGroup(backend);
  await createTestDm(member, admin);
  await launchTestApp(backend, member, `/chat/${chat.id}/members`);

  await pressButton(/mira/);
  await pressButton('Request a DM');

  expect(await screen.findByText('Direct message')).toBeOnTheScreen();
});

it('mutes a DM from its header', async () => {
  const { user, mira } = await createUserPair();
  const chatId = await createTestDm(user, mira);
  await launchTestApp(backend, user, `/chat/${chatId}`);

  await pressButton('Options');
  await pressControl('switch', 'Mute');

  await waitFor(async () => expect((await user.get(`/chats/${chatId}`)).body.isMuted).toBe(true));
});

it('replaces the composer of a DM when the user blocks the partner', async () => {
  const { user, mira } = await createUserPair();
  await launchTestApp(backend, user, `/chat/${await createTestDm(user, mira)}`);

  await pressButton(/Direct message/);
  await pressButton('Block');
  await pressDialogButton('Block');

  expect(await screen.findByText(/You can't message this person/)).toBeOnTheScreen();
});
