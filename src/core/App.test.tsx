import { linkPaths } from '@samesky/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { enterText, pressButton } from '../../test/app/interactions';
import { createTestDevice, launchTestApp } from '../../test/app/testDevice';
import { setUpTestBackend } from '../../test/backend/testBackend';
import { createFollowedChannel, createTestPost } from '../../test/factories/channels';
import { createTestChat, createTestGroup } from '../../test/factories/chats';
import { createTestUser } from '../../test/factories/users';

const backend = setUpTestBackend('memory');

describe('a crash', () => {
  const RENDER_ERROR = new Error('MapView failed to render');
  let consoleSpy: jest.SpyInstance;

  // React logs every error that a boundary catches.
  beforeEach(() => {
    consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleSpy.mockRestore());

  async function launchCrashingLink() {
    const user = await createTestUser(backend);
    const chat = await createTestChat(user, { lat: 38.71, lng: -9.14 });
    const device = await createTestDevice(backend, user);
    device.map.MapView = () => {
      throw RENDER_ERROR;
    };
    await device.launchApp(`${linkPaths.chat(chat.id)}/settings`);
    await screen.findByText('Something went wrong');
    return device;
  }

  it('is reported', async () => {
    const device = await launchCrashingLink();

    expect(device.recorded.reportedErrors).toEqual([RENDER_ERROR]);
  });

  it('leads to the camera on a retry, and not to the launch link again', async () => {
    await launchCrashingLink();

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Camera' })).toBeSelected();
  });
});

describe('a session that ends elsewhere', () => {
  function findWelcomeScreen() {
    return screen.findByRole('button', { name: 'I have an account' });
  }

  it('says why an open chat closes', async () => {
    const { chat, member } = await createTestGroup(backend);
    await launchTestApp(backend, member, linkPaths.chat(chat.id));
    await screen.findByLabelText('Message');

    await member.delete('/me');

    expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen();
  });

  it('closes a screen with an open sheet without a crash', async () => {
    const { channel, follower, owner } = await createFollowedChannel(backend);
    const post = await createTestPost(owner, channel);
    const device = await launchTestApp(backend, follower, linkPaths.post(post.id));
    await pressButton('Post options');

    await follower.delete('/me');

    await findWelcomeScreen();
    expect(device.recorded.reportedErrors).toEqual([]);
  });

  it('closes an open dialog', async () => {
    const { chat, member } = await createTestGroup(backend);
    await launchTestApp(backend, member, `${linkPaths.chat(chat.id)}/settings`);
    await pressButton('Leave chat');
    await screen.findByTestId('dialog');

    await member.delete('/me');

    await findWelcomeScreen();
    expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen();
  });

  it('dismisses the displayed notifications', async () => {
    const user = await createTestUser(backend);
    const { notifications } = await launchTestApp(backend, user);
    await notifications.showNotification({ id: '1', title: 'mira', body: 'Hi', path: '/requests' });

    await user.delete('/me');

    await waitFor(() => expect(notifications.displayed).toEqual([]));
  });
});

it.each([
  { testId: 'sheet', path: '/chats', buttonName: 'New chat or channel' },
  { testId: 'dialog', path: '/profile', buttonName: 'Delete account' },
  { testId: 'topicPicker', path: '/chat-editor', buttonName: 'Add topic' },
])('closes a $testId when a notification opens a screen', async ({ testId, path, buttonName }) => {
  const device = await launchTestApp(backend, await createTestUser(backend), path);
  await pressButton(buttonName);
  await screen.findByTestId(testId);

  await act(async () => device.notifications.pressNotification(linkPaths.dmRequests()));

  expect(screen.queryByTestId(testId)).not.toBeOnTheScreen();
});

it("announces a field's error to a screen reader", async () => {
  await launchTestApp(backend, undefined, '/start');

  await enterText('Username', 'admin');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'That username is reserved',
  );
});
