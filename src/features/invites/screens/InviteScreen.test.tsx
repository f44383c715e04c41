import { linkPaths } from '@samesky/contract';
import { act, screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../../test/app/interactions';
import { launchTestApp } from '../../../../test/app/testDevice';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { createFollowedChannel, createTestPost } from '../../../../test/factories/channels';
import { createTestChat } from '../../../../test/factories/chats';
import { createTestUser } from '../../../../test/factories/users';

const backend = setUpTestBackend();

async function createChannelInvite() {
  const { owner, follower, channel } = await createFollowedChannel(backend, { privacy: 'private' });
  await createTestPost(owner, channel, { text: 'For followers only' });
  return { owner, follower, channel, path: `/invite/${channel.inviteToken}` };
}

async function signUp() {
  await pressButton('Start');
  await enterText('Username', 'sky_fan');
  await pressButton('Continue');
}

it('follows a private channel from a link that starts the app', async () => {
  const { path } = await createChannelInvite();
  await launchTestApp(backend, await createTestUser(backend), path);
  await screen.findByText('Private channel · 1 follower');

  await pressButton('Follow channel');

  expect(await screen.findByText('For followers only')).toBeOnTheScreen();
});

it('joins a private chat from a link that arrives while the app runs', async () => {
  const chat = await createTestChat(await createTestUser(backend), { privacy: 'private' });
  const device = await launchTestApp(backend, await createTestUser(backend));

  await act(async () => device.links.receiveUrl(`https://samesky.test/invite/${chat.inviteToken}`));
  await pressButton('Join chat');

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

it('opens from a photo of its QR code', async () => {
  const { path } = await createChannelInvite();
  backend.labeler.reading = {
    labels: [],
    alternativeLabels: [],
    qrCodeTexts: [`https://samesky.test${path}`],
  };
  await launchTestApp(backend, await createTestUser(backend));

  await pressButton('Take photo');

  expect(await screen.findByText("You're invited to follow")).toBeOnTheScreen();
});

it('opens the channel for a user who already follows it', async () => {
  const { follower, path } = await createChannelInvite();
  await launchTestApp(backend, follower, path);

  await pressButton('Open channel');

  expect(await screen.findByText('For followers only')).toBeOnTheScreen();
});

it('says that a stale link no longer works', async () => {
  const { owner, channel, path } = await createChannelInvite();
  await owner.post(`/channels/${channel.id}/invite-token`);

  await launchTestApp(backend, undefined, path);

  expect(await screen.findByText('This invite link no longer works')).toBeOnTheScreen();
});

it('tells a banned user why they cannot follow', async () => {
  const { owner, follower, channel, path } = await createChannelInvite();
  await owner.delete(`/channels/${channel.id}/followers/${follower.id}?ban=true`);
  await launchTestApp(backend, follower, path);

  await pressButton('Follow channel');

  expect(await screen.findByText(/You were removed/)).toBeOnTheScreen();
});

describe('from a cold start while signed out', () => {
  it('shows the preview, then Welcome, then the invite again', async () => {
    const { path } = await createChannelInvite();
    await launchTestApp(backend, undefined, path);

    await pressButton('Follow channel');
    await signUp();
    await pressButton('Follow channel');

    expect(await screen.findByText('For followers only')).toBeOnTheScreen();
  });

  it("shows Welcome, then a link's target, exactly once", async () => {
    const { channel } = await createFollowedChannel(backend);
    await launchTestApp(backend, undefined, linkPaths.channel(channel.id));

    await signUp();
    await screen.findByRole('heading', { name: 'Chasing Light' });
    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Camera' })).toBeOnTheScreen();
    expect(screen.queryByText('Chasing Light', { includeHiddenElements: true })).toBeNull();
  });
});
