import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { enterText, pressButton, pressDialogButton } from '../../../../test/app/interactions';
import { createTestDevice, launchTestApp, type TestDevice } from '../../../../test/app/testDevice';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import { createTestChannel } from '../../../../test/factories/channels';
import { createTestChat, joinTestChat } from '../../../../test/factories/chats';
import { sendTestMessage } from '../../../../test/factories/messages';
import { createTestUser, type TestUser } from '../../../../test/factories/users';

const DEVICE_POSITION = { lat: 38.71, lng: -9.14 };
const AT_2_KM = { lat: 38.73, lng: -9.14 };
const AT_111_KM = { lat: 39.71, lng: -9.14 };
const SEARCH_LABEL = 'Search chats and channels';

const backend = setUpTestBackend();
let creator: TestUser;
let user: TestUser;

beforeEach(async () => {
  creator = await createTestUser(backend);
  user = await createTestUser(backend);
});

async function launchWithLocation(): Promise<TestDevice> {
  const device = await createTestDevice(backend, user);
  device.location.permission.status = 'granted';
  await device.launchApp('/discover');
  await screen.findByText('Popular nearby');
  return device;
}

describe('location', () => {
  it('shows a nearby chat with its members, distance and messages', async () => {
    const chat = await createTestChat(creator, AT_2_KM);
    await sendTestMessage(await connectTestSocket(creator), { chatId: chat.id });
    await backend.advanceTime(5 * 60_000);

    await launchWithLocation();

    expect(screen.getByText('1 member · 2 km')).toBeOnTheScreen();
    expect(screen.getByText('1 message today')).toBeOnTheScreen();
  });

  it('shows "Popular" without distances, and does not ask for permission', async () => {
    await createTestChat(creator, AT_111_KM);

    const device = await launchTestApp(backend, user, '/discover');

    expect(await screen.findByText('Popular')).toBeOnTheScreen();
    expect(screen.getByText('1 member')).toBeOnTheScreen();
    expect(device.location.permission.requestCount).toBe(0);
  });

  it('switches to "Popular nearby" when location is turned on', async () => {
    await createTestChat(creator, DEVICE_POSITION);
    await launchTestApp(backend, user, '/discover');

    await pressButton('Turn on location');

    expect(await screen.findByText('Popular nearby')).toBeOnTheScreen();
    expect(screen.getByText('1 member · under 1 km')).toBeOnTheScreen();
  });

  it('offers the settings when the permission is blocked', async () => {
    const device = await launchTestApp(backend, user, '/discover');
    device.location.permission.status = 'blocked';

    await pressButton('Turn on location');
    await pressDialogButton('Open settings');

    expect(device.links.settingsOpenCount).toBe(1);
  });

  it('shows "Popular" below an empty nearby list', async () => {
    await createTestChat(creator, AT_111_KM);

    await launchWithLocation();

    expect(screen.getByText('No chats within 25 km yet')).toBeOnTheScreen();
    expect(screen.getByText('Popular')).toBeOnTheScreen();
    expect(screen.getByText('1 member · 111 km')).toBeOnTheScreen();
  });

  it('reads the position again on a pull to refresh', async () => {
    await createTestChat(creator, AT_111_KM);
    const device = await launchWithLocation();
    device.location.position = AT_111_KM;

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('1 member · under 1 km')).toBeOnTheScreen();
  });
});

describe('chats and channels', () => {
  it('joins a chat and opens it', async () => {
    const chat = await createTestChat(creator);
    await launchTestApp(backend, user, '/discover');

    await pressButton('Join Harbour sunsets');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
    expect((await user.get(`/chats/${chat.id}`)).body.role).toBe('publisher');
  });

  it('opens a chat for reading without joining it', async () => {
    const chat = await createTestChat(creator);
    await sendTestMessage(await connectTestSocket(creator), { chatId: chat.id, text: 'So pink' });
    await launchTestApp(backend, user, '/discover');

    await pressButton('Harbour sunsets');

    expect(await screen.findByText(/So pink/)).toBeOnTheScreen();
    expect((await user.get(`/chats/${chat.id}`)).body.role).toBeNull();
  });

  it('offers Open once the user has joined on another device', async () => {
    const chat = await createTestChat(creator);
    await launchTestApp(backend, user, '/discover');
    await screen.findByRole('button', { name: 'Join Harbour sunsets' });

    await joinTestChat(user, chat);

    expect(await screen.findByRole('button', { name: 'Open Harbour sunsets' })).toBeOnTheScreen();
  });

  it('follows a channel from "See all"', async () => {
    const channel = await createTestChannel(creator);
    await launchTestApp(backend, user, '/discover');

    await pressButton('See all channels');
    await pressButton('Follow Chasing Light');

    expect(await screen.findByRole('button', { name: 'Unfollow' })).toBeOnTheScreen();
    expect((await user.get(`/channels/${channel.id}`)).body.role).toBe('follower');
  });
});

describe('search', () => {
  it('shows only the matching chats and channels, despite a typo', async () => {
    await createTestChat(creator);
    await createTestChat(creator, { name: 'Dog walkers', topicLabels: ['dog'] });
    await createTestChannel(creator);
    await launchTestApp(backend, user, '/discover');

    await enterText(SEARCH_LABEL, 'Sunest');

    expect(await screen.findByRole('button', { name: 'Follow Chasing Light' })).toBeOnTheScreen();
    expect(screen.getByText('Harbour sunsets')).toBeOnTheScreen();
    expect(screen.queryByText('Dog walkers')).not.toBeOnTheScreen();
  });

  it('returns to the lists when the text is cleared', async () => {
    await launchTestApp(backend, user, '/discover');
    await enterText(SEARCH_LABEL, 'origami');
    await screen.findByText('Nothing found for “origami”');

    await pressButton('Clear');

    expect(await screen.findByText('Popular')).toBeOnTheScreen();
  });

  it('offers to start a chat about text without results', async () => {
    await launchTestApp(backend, user, '/discover');
    await enterText(SEARCH_LABEL, 'origami');
    await screen.findByText('Nothing found for “origami”');

    await pressButton('Start a chat');

    expect(await screen.findByRole('button', { name: 'Remove origami' })).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it.each([
    ['at the same position', DEVICE_POSITION],
    ['at another position', AT_111_KM],
    ['without a position', null],
  ])('shows the stored lists after a cold start %s', async (_title, position) => {
    await createTestChat(creator, AT_2_KM);
    await createTestChannel(creator);
    const device = await launchWithLocation();
    await waitFor(() =>
      expect([...device.storage.items.values()].join()).toMatch('"distanceKm":2'),
    );
    await device.setOnline(false);
    device.location.position = position;

    await device.restartApp('/discover');

    expect(await screen.findByText('1 member · 2 km')).toBeOnTheScreen();
    expect(screen.getByText('Chasing Light')).toBeOnTheScreen();
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('offers a retry when nothing is stored', async () => {
    const device = await createTestDevice(backend, user);
    await device.setOnline(false);

    await device.launchApp('/discover');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
