import { linkPaths } from '@samesky/contract';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../test/app/interactions';
import { launchTestApp } from '../../../../test/app/testDevice';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import {
  createFollowedChannel,
  createTestComment,
  createTestPost,
} from '../../../../test/factories/channels';
import { createTestUser } from '../../../../test/factories/users';

const backend = setUpTestBackend();

/** Opens a channel that has one post. */
async function openChannel(role: 'owner' | 'follower' | 'reader', text = 'Three spots') {
  const { channel, ...members } = await createFollowedChannel(backend);
  const post = await createTestPost(members.owner, channel, { text });
  const user = role === 'reader' ? await createTestUser(backend) : members[role];
  const device = await launchTestApp(backend, user, linkPaths.channel(channel.id));
  await screen.findByTestId('post');
  return { ...members, channel, post, device };
}

function scrollPosts(offset: number) {
  return fireEventAsync.scroll(screen.getByTestId('postList'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: 2000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

it('expands a long post', async () => {
  await openChannel('reader', `${'The fog lifts. '.repeat(30)}The end.`);
  expect(screen.queryByText(/The end/)).toBeNull();

  await pressButton('Read more');

  expect(screen.getByText(/The end/)).toBeOnTheScreen();
});

it('opens a link in a post', async () => {
  const { device } = await openChannel('reader', 'The map: https://example.com/map');

  await fireEventAsync.press(screen.getByRole('link'));

  expect(device.links.openedUrls).toEqual(['https://example.com/map']);
});

it('loads older posts at the end of the list', async () => {
  const { owner, channel } = await createFollowedChannel(backend);
  await createTestPost(owner, channel, { text: 'The oldest post' });
  await Promise.all(Array.from({ length: 20 }, () => createTestPost(owner, channel)));
  await launchTestApp(backend, owner, linkPaths.channel(channel.id));
  await screen.findAllByTestId('post');

  await scrollPosts(1200);

  expect(await screen.findByText('The oldest post')).toBeOnTheScreen();
});

it('withholds a new post until the list is back at the top', async () => {
  const { owner, channel } = await openChannel('reader');
  await scrollPosts(100);

  await createTestPost(owner, channel, { text: 'Tap the brightest cloud' });
  await screen.findByRole('button', { name: '1 new post' });
  expect(screen.queryByText('Tap the brightest cloud')).toBeNull();
  await scrollPosts(0);

  expect(await screen.findByText('Tap the brightest cloud')).toBeOnTheScreen();
});

it('still shows new posts of a public channel after an unfollow', async () => {
  const { owner, channel } = await openChannel('follower');
  await pressButton('Unfollow');
  await screen.findByRole('button', { name: 'Follow', disabled: false });

  await createTestPost(owner, channel, { text: 'Tap the brightest cloud' });

  expect(await screen.findByText('Tap the brightest cloud')).toBeOnTheScreen();
});

it('catches up on a post that was published while offline', async () => {
  const { owner, channel, device } = await openChannel('reader');
  await device.setOnline(false);
  await createTestPost(owner, channel, { text: 'Tap the brightest cloud' });

  await device.setOnline(true);

  expect(await screen.findByText('Tap the brightest cloud')).toBeOnTheScreen();
});

it('asks for notification permission after a follow', async () => {
  const { device } = await openChannel('reader');
  device.notifications.permission.status = 'undetermined';

  await pressButton('Follow');

  await waitFor(() => expect(device.notifications.permission.requestCount).toBe(1));
});

it('counts a new post as unread in the Chats tab until the channel is opened', async () => {
  const { owner, follower, channel } = await createFollowedChannel(backend);
  await launchTestApp(backend, follower, '/chats');
  await screen.findByText('Chasing Light');
  await createTestPost(owner, channel);
  await screen.findAllByLabelText('1 unread');

  await pressButton(/Chasing Light/);
  await screen.findByTestId('post');
  await pressButton('Back');

  await waitFor(() => expect(screen.queryAllByLabelText('1 unread').length).toBe(0));
});

it("shows the owner a post's unread comments until the discussion is opened", async () => {
  const { follower, post } = await openChannel('owner');
  await createTestComment(follower, post, { text: 'Is the path open?' });
  await screen.findByLabelText('1 unread');

  await pressButton(/1 comment/);
  await screen.findByText(/Is the path open/);
  await pressButton('Back');

  await screen.findByTestId('post');
  await waitFor(() => expect(screen.queryByLabelText('1 unread')).not.toBeOnTheScreen());
});

it('pins a post above the list', async () => {
  await openChannel('owner');

  await pressButton('Post options');
  await pressButton('Pin to the top');

  expect(await screen.findByText('Pinned post')).toBeOnTheScreen();
});

it("shares a post's link", async () => {
  const { post, device } = await openChannel('reader');

  await pressButton('Post options');
  await pressButton('Share post');

  expect(device.recorded.sharedUrls).toEqual([`https://samesky.test/post/${post.id}`]);
});

it('reports a post', async () => {
  await openChannel('reader');

  await pressButton('Post options');
  await pressButton('Report post');
  await pressButton('Spam or scam');

  expect(await screen.findByText('Report sent. Thank you.')).toBeOnTheScreen();
});
