import { linkPaths } from '@samesky/contract';
import { screen, within } from '@testing-library/react-native';

import { enterText, pressButton, pressDialogButton } from '../app/interactions';
import { launchTestApp } from '../app/testDevice';
import { setUpTestBackend } from '../backend/testBackend';
import { createFollowedChannel, createTestComment, createTestPost } from '../factories/channels';
import { createTestUser } from '../factories/users';

const backend = setUpTestBackend();

it('creates a channel from the Chats tab', async () => {
  await launchTestApp(backend, await createTestUser(backend, 'ines'), '/chats');

  await pressButton('New chat or channel');
  await pressButton('New channel');
  await enterText('Name', 'Chasing Light');
  await pressButton('Add topic');
  await enterText('Search or type any topic', 'Sunsets');
  await pressButton('sunset');
  await pressButton('Create channel');

  expect(await screen.findByText('by @ines · 0 followers')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Chasing Light' })).toBeOnTheScreen();
  expect(screen.getByText('sunset')).toBeOnTheScreen();
});

it('publishes a post with an image', async () => {
  const { owner, channel } = await createFollowedChannel(backend);
  await launchTestApp(backend, owner, linkPaths.channel(channel.id));

  await pressButton('New post');
  await enterText('Post text', 'The fog lifts at seven');
  await pressButton('Add a photo');
  await screen.findByText('Photo attached');
  await pressButton('Publish');

  const post = within(await screen.findByTestId('post'));
  expect(post.getByText('The fog lifts at seven')).toBeOnTheScreen();
  expect(post.getByLabelText('Photo')).toBeOnTheScreen();
});

it('finds a channel from a photo of its tag', async () => {
  await createFollowedChannel(backend, { name: 'Chasing Light', tag: 'sunset' });
  await launchTestApp(backend, await createTestUser(backend));

  await pressButton('Take photo');

  expect(await screen.findByRole('button', { name: 'Follow Chasing Light' })).toBeOnTheScreen();
});

it('follows a channel', async () => {
  const { channel } = await createFollowedChannel(backend);
  await launchTestApp(backend, await createTestUser(backend), linkPaths.channel(channel.id));

  await pressButton('Follow');

  expect(await screen.findByRole('button', { name: 'Unfollow' })).toBeOnTheScreen();
  expect(screen.getByText('by @ines · 2 followers')).toBeOnTheScreen();
});

it('comments on a post', async () => {
  const { owner, follower, channel } = await createFollowedChannel(backend);
  await createTestPost(owner, channel);
  await launchTestApp(backend, follower, linkPaths.channel(channel.id));

  await pressButton(/Start the discussion/);
  await enterText('Add a comment', 'Worth the alarm');
  await pressButton('Send');

  expect(await screen.findByText('Chasing Light · 1 comment')).toBeOnTheScreen();
  expect(await screen.findByText(/Worth the alarm/)).toBeOnTheScreen();
});

it('raises the comment count while the channel is open', async () => {
  const { owner, follower, channel } = await createFollowedChannel(backend);
  const post = await createTestPost(owner, channel);
  await launchTestApp(backend, await createTestUser(backend), linkPaths.channel(channel.id));
  await screen.findByText('Start the discussion');

  await createTestComment(follower, post);
  await screen.findByText('1 comment');
  await createTestComment(owner, post);

  expect(await screen.findByText('2 comments')).toBeOnTheScreen();
});

it('deletes a post', async () => {
  const { owner, channel } = await createFollowedChannel(backend);
  await createTestPost(owner, channel);
  await launchTestApp(backend, owner, linkPaths.channel(channel.id));

  await pressButton('Post options');
  await pressButton('Delete post');
  await pressDialogButton('Delete');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

describe('post discussion', () => {
  /** Sends a comment and waits for it, which shows that the open discussion is live. */
  async function waitForLiveComment(...commentArguments: Parameters<typeof createTestComment>) {
    await screen.findByText('No comments yet');
    await createTestComment(...commentArguments);
    await screen.findByText(/Hello/);
  }

  it('opens the whole text of a long post', async () => {
    const { owner, follower, channel } = await createFollowedChannel(backend);
    const post = await createTestPost(owner, channel, {
      text: `${'The fog lifts. '.repeat(30)}The end.`,
    });
    await launchTestApp(backend, follower, linkPaths.post(post.id));

    await pressButton(/Read more/);

    expect(await screen.findByText(post.text)).toBeOnTheScreen();
  });

  it('lets a reader write after following', async () => {
    const { owner, channel } = await createFollowedChannel(backend);
    const post = await createTestPost(owner, channel);
    await launchTestApp(backend, await createTestUser(backend), linkPaths.post(post.id));

    await pressButton('Follow to join the discussion');

    expect(await screen.findByLabelText('Add a comment')).toBeOnTheScreen();
  });

  it("marks the owner's comment as the author's", async () => {
    const { owner, follower, channel } = await createFollowedChannel(backend);
    const post = await createTestPost(owner, channel);
    await createTestComment(owner, post);

    await launchTestApp(backend, follower, linkPaths.post(post.id));

    expect(await screen.findByText('Author')).toBeOnTheScreen();
  });

  it('tells a follower that the post was deleted, and returns to the channel', async () => {
    const { owner, follower, channel } = await createFollowedChannel(backend);
    const post = await createTestPost(owner, channel);
    await launchTestApp(backend, follower, linkPaths.channel(channel.id));
    await pressButton(/Start the discussion/);
    await waitForLiveComment(owner, post);

    await owner.delete(`/posts/${post.id}`);

    expect(await screen.findByText('This post was deleted')).toBeOnTheScreen();
    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  it('closes, and hides the channel, when that turns private for a reader', async () => {
    const { owner, channel } = await createFollowedChannel(backend);
    const post = await createTestPost(owner, channel);
    await launchTestApp(backend, await createTestUser(backend), linkPaths.channel(channel.id));
    await pressButton(/Start the discussion/);
    await waitForLiveComment(owner, post);

    await owner.patch(`/channels/${channel.id}`, { privacy: 'private' });

    expect(await screen.findByText('This channel is private or was deleted.')).toBeOnTheScreen();
    expect(screen.queryByText(post.text)).toBeNull();
  });
});
