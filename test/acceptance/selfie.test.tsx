import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../app/interactions';
import { launchTestApp } from '../app/testDevice';
import { setUpTestBackend } from '../backend/testBackend';
import { connectTestSocket } from '../backend/testSocket';
import {
  createAdultUser,
  createTestMatch,
  fetchQueueEntry,
  joinTestQueue,
} from '../factories/selfie';
import { createTestUser, type TestUser } from '../factories/users';

const backend = setUpTestBackend();
let user: TestUser;
let partner: TestUser;

beforeEach(async () => {
  user = await createAdultUser(backend, 'sky_fan');
  partner = await createAdultUser(backend, 'mira');
});

async function startSearch() {
  const device = await launchTestApp(backend, user, '/selfie');
  await pressButton('Take selfie');
  await pressButton('Find someone');
  return device;
}

async function enterQueue() {
  const device = await startSearch();
  await screen.findByText('Looking for someone');
  return device;
}

function findRoomHeading(waitOptions?: { timeout: number }) {
  return screen.findByRole('heading', { name: 'mira' }, waitOptions);
}

async function enterRoom() {
  await joinTestQueue(partner);
  const device = await startSearch();
  await findRoomHeading();
  return device;
}

it('check 9: puts two users who look for someone in the same room within 5 seconds', async () => {
  const partnerSocket = await connectTestSocket(partner);
  await enterQueue();

  await joinTestQueue(partner);

  const { chatId } = await partnerSocket.waitForEvent('selfie.matched');
  expect(await findRoomHeading({ timeout: 5000 })).toBeOnTheScreen();
  await enterText('Message', 'Hello');
  await pressButton('Send');
  expect(await partnerSocket.waitForEvent('message.new')).toMatchObject({
    chatId,
    messages: [{ text: 'Hello' }],
  });
});

it('check 10: shows "No one available, try again" after 60 seconds alone', async () => {
  await enterQueue();

  await backend.advanceTime(60_000);

  expect(await screen.findByText('No one available, try again')).toBeOnTheScreen();
});

describe('before a match', () => {
  it('starts the front camera after the adult confirmation', async () => {
    const device = await launchTestApp(backend, await createTestUser(backend), '/selfie');

    await pressButton("I'm 18 or older");

    await screen.findByRole('button', { name: 'Take selfie', disabled: false });
    expect(device.camera.state.activePosition).toBe('front');
  });

  it('returns to the camera on Retake', async () => {
    await launchTestApp(backend, user, '/selfie');
    await pressButton('Take selfie');

    await pressButton('Retake');

    expect(await screen.findByRole('button', { name: 'Take selfie' })).toBeOnTheScreen();
  });

  it('leaves the queue on Cancel', async () => {
    await enterQueue();

    await pressButton('Cancel');

    await screen.findByRole('button', { name: 'Find someone' });
    expect(await fetchQueueEntry(user)).toBeNull();
  });

  it('searches again with the same selfie after an expiry', async () => {
    await enterQueue();
    await backend.advanceTime(60_000);
    await joinTestQueue(partner);

    await pressButton('Try again');

    expect(await findRoomHeading()).toBeOnTheScreen();
  });
});

describe('in the room', () => {
  it('plays one haptic for the match', async () => {
    const device = await enterRoom();

    expect(device.recorded.hapticEffects).toEqual(['impact', 'success']);
  });

  it('ends the match and searches again on Next', async () => {
    await enterRoom();

    await pressButton('Next');

    expect(await screen.findByText('Looking for someone')).toBeOnTheScreen();
    expect(await fetchQueueEntry(partner)).toBeNull();
  });

  it('ends the match on Report', async () => {
    await enterRoom();

    await pressButton('Report');
    await pressButton('Spam or scam');

    await screen.findByRole('button', { name: 'Find someone' });
    expect(await fetchQueueEntry(partner)).toBeNull();
  });

  it('tells the user that the partner has left', async () => {
    await enterRoom();

    await partner.delete('/selfie/queue').expect(204);

    expect(await screen.findByText(/^mira is no longer here/)).toBeOnTheScreen();
  });

  it('reopens the room from the tab after going back', async () => {
    await enterRoom();
    await pressButton('Back');

    await pressButton('Back to chat');

    expect(await findRoomHeading()).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  it('opens a match that was made while the device was offline', async () => {
    const device = await enterQueue();
    await device.setOnline(false);
    await joinTestQueue(partner);

    await device.setOnline(true);

    expect(await findRoomHeading()).toBeOnTheScreen();
  });

  it('shows an expiry that happened while the device was offline', async () => {
    const device = await enterQueue();
    await device.setOnline(false);
    await backend.advanceTime(60_000);

    await device.setOnline(true);

    expect(await screen.findByText('No one available, try again')).toBeOnTheScreen();
  });

  it('opens a running match when the app starts', async () => {
    await createTestMatch(user, partner);

    await launchTestApp(backend, user);

    expect(await findRoomHeading()).toBeOnTheScreen();
  });
});
