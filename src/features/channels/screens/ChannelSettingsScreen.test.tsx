import { linkPaths, type Privacy } from '@samesky/contract';
import { screen, waitFor } from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  pressControl,
  pressDialogButton,
} from '../../../../test/app/interactions';
import { launchTestApp } from '../../../../test/app/testDevice';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { createFollowedChannel } from '../../../../test/factories/channels';

const backend = setUpTestBackend();

async function openSettings(role: 'owner' | 'follower', privacy: Privacy = 'public') {
  const { channel, ...users } = await createFollowedChannel(backend, { privacy });
  const user = users[role];
  const device = await launchTestApp(backend, user, `${linkPaths.channel(channel.id)}/settings`);
  const fetchChannel = async () => (await user.get(`/channels/${channel.id}`)).body;
  return { channel, user, device, fetchChannel };
}

it('mutes a channel', async () => {
  const { fetchChannel } = await openSettings('follower');

  await pressControl('switch', 'Mute');

  await waitFor(async () => expect(await fetchChannel()).toMatchObject({ isMuted: true }));
});

it('leaves the screens of a private channel after a confirmed unfollow', async () => {
  await openSettings('follower', 'private');

  await pressButton('Unfollow');
  await pressDialogButton('Unfollow');

  expect(await screen.findByRole('tab', { name: 'Camera' })).toBeOnTheScreen();
});

it('copies the new invite link after a regeneration', async () => {
  const { channel, device, fetchChannel } = await openSettings('owner', 'private');

  await pressButton('Make a new link');
  await pressDialogButton('Make a new link');
  await screen.findByText('The new link is ready');
  const { inviteToken } = await fetchChannel();
  await pressButton('Copy invite link');

  expect(inviteToken).not.toBe(channel.inviteToken);
  expect(device.recorded.copiedTexts).toEqual([`https://samesky.test/invite/${inviteToken}`]);
});

it('shows the invite link as a QR code', async () => {
  await openSettings('owner');

  await pressButton('Show QR code');

  expect(await screen.findByLabelText('QR code of the invite link')).toBeOnTheScreen();
});

describe('editor', () => {
  it('saves the picture, the privacy and the coarse location', async () => {
    const { fetchChannel } = await openSettings('owner');

    await pressButton('Edit channel');
    await pressButton('Add a picture');
    await screen.findByRole('button', { name: 'Remove picture' });
    await pressControl('radio', 'Private');
    await pressControl('switch', 'Add my location');
    await screen.findByText('Approximate area');
    await pressButton('Save');
    await screen.findByText('Channel info');

    expect(await fetchChannel()).toMatchObject({
      imageUrl: expect.any(String),
      privacy: 'private',
      lat: 38.71,
      lng: -9.14,
    });
  });

  it.each([
    ['Make public', 'public'],
    ['Cancel', 'private'],
  ])('asks before it publishes a private channel: "%s" leaves it %s', async (answer, privacy) => {
    const { fetchChannel } = await openSettings('owner', 'private');
    await pressButton('Edit channel');
    await pressControl('radio', 'Public');
    await pressButton('Save');

    await pressDialogButton(answer);

    await waitFor(async () => expect(await fetchChannel()).toMatchObject({ privacy }));
  });

  it("shows the server's refusal of a name and keeps the text", async () => {
    await openSettings('owner');

    await pressButton('Edit channel');
    await enterText('Name', 'fuck this');
    await pressButton('Save');

    expect(await screen.findByText("Please choose words that aren't offensive")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('fuck this')).toBeOnTheScreen();
  });

  it('deletes the channel without asking about unsaved changes', async () => {
    const { channel, user } = await openSettings('owner');
    await pressButton('Edit channel');
    await enterText('Name', 'Slow Walks');

    await pressButton('Delete channel');
    await pressDialogButton('Delete');

    expect(await screen.findByRole('tab', { name: 'Camera' })).toBeOnTheScreen();
    await user.get(`/channels/${channel.id}`).expect(404);
  });
});

describe('followers', () => {
  async function removeFollower(action: 'Remove' | 'Remove and ban') {
    await pressButton('Followers');
    await pressButton('Manage mira');
    await pressButton(action);
    await pressDialogButton(action);
  }

  it('removes a follower', async () => {
    await openSettings('owner');

    await removeFollower('Remove');

    expect(await screen.findByText('No followers yet')).toBeOnTheScreen();
  });

  it('offers a new invite link after a removal from a private channel', async () => {
    await openSettings('owner', 'private');

    await removeFollower('Remove');

    expect(await screen.findByText('Make a new link?')).toBeOnTheScreen();
  });

  it('lifts a ban', async () => {
    await openSettings('owner');
    await removeFollower('Remove and ban');
    await screen.findByText('@mira was banned');

    await pressControl('radio', 'Banned');
    await pressButton('Lift the ban on mira');

    expect(await screen.findByText('Nobody is banned')).toBeOnTheScreen();
  });
});
