import { linkPaths } from '@samesky/contract';
import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressDialogButton } from '../../../../test/app/interactions';
import { launchTestApp } from '../../../../test/app/testDevice';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { createFollowedChannel, createTestPost } from '../../../../test/factories/channels';

const backend = setUpTestBackend();

async function openOwnChannel() {
  const { owner, channel } = await createFollowedChannel(backend);
  const device = await launchTestApp(backend, owner, linkPaths.channel(channel.id));
  return { owner, channel, device };
}

async function writeDraft(text: string) {
  await pressButton('New post');
  await enterText('Post text', text);
}

async function attachPhoto() {
  await pressButton('Add a photo');
  await screen.findByText('Photo attached');
}

it('restores a draft with its photo after a restart', async () => {
  const { channel, device } = await openOwnChannel();
  await writeDraft('The fog lifts');
  await attachPhoto();

  await device.restartApp(linkPaths.channel(channel.id));
  await pressButton('New post');

  expect(await screen.findByDisplayValue('The fog lifts')).toBeOnTheScreen();
  expect(screen.getByText('Photo attached')).toBeOnTheScreen();
});

it('starts empty after a post is published', async () => {
  await openOwnChannel();
  await writeDraft('The fog lifts');

  await pressButton('Publish');
  await pressButton('New post');

  expect(await screen.findByLabelText('Post text')).toHaveDisplayValue('');
});

it('deletes the text and the photo of a discarded draft', async () => {
  const { device } = await openOwnChannel();
  await writeDraft('The fog lifts');
  await attachPhoto();

  await pressButton('Discard draft');
  await pressDialogButton('Discard');
  await pressButton('New post');

  expect(await screen.findByLabelText('Post text')).toHaveDisplayValue('');
  expect(device.images.storedImages.size).toBe(0);
});

it('explains that a text is too long instead of cutting it', async () => {
  await openOwnChannel();

  await writeDraft('a'.repeat(5001));

  expect(screen.getByText('Use at most 5,000 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

it('keeps the text when the photo is refused', async () => {
  backend.labeler.nudityScore = 1;
  await openOwnChannel();
  await writeDraft('The fog lifts');
  await attachPhoto();

  await pressButton('Publish');

  expect(await screen.findByText(/This photo looks explicit/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('The fog lifts')).toBeOnTheScreen();
});

it('publishes one post, with the latest text, when a lost response is retried', async () => {
  const { owner, channel, device } = await openOwnChannel();
  const clientPostId = crypto.randomUUID();
  device.device.createUuid = () => clientPostId;
  await writeDraft('The fog lifts');
  await device.setOnline(false);
  await pressButton('Publish');
  await screen.findByText(/No connection.*Your draft is safe/);
  await createTestPost(owner, channel, { clientPostId, text: 'The fog lifts' });
  await device.setOnline(true);

  await enterText('Post text', 'The fog lifts at seven');
  await pressButton('Publish');

  expect(await screen.findAllByTestId('post')).toHaveLength(1);
  const { items } = (await owner.get(`/channels/${channel.id}/posts`)).body;
  expect(items).toMatchObject([{ text: 'The fog lifts at seven' }]);
});

it('marks an edited post', async () => {
  const { owner, channel } = await openOwnChannel();
  await createTestPost(owner, channel);

  await pressButton('Post options');
  await pressButton('Edit post');
  await enterText('Post text', 'Four spots');
  await pressButton('Save');

  expect(await screen.findByText('Four spots')).toBeOnTheScreen();
  expect(screen.getByText('edited')).toBeOnTheScreen();
});
