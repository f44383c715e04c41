import type {
  Channel,
  CreateChannelRequest,
  CreatePostRequest,
  Post,
  SendMessagePayload,
} from '@samesky/contract';

import { connectTestSocket } from '../backend/testSocket';
import { sendTestMessage } from './messages';
import { createTestUser, type TestUser } from './users';

export async function createTestChannel(
  owner: TestUser,
  fields: Partial<CreateChannelRequest> = {},
): Promise<Channel> {
  const request = {
    name: 'Chasing Light',
    description: 'Where to stand and when.',
    privacy: 'public',
    tag: 'sunset',
    ...fields,
  };
  return (await owner.post('/channels', request).expect(201)).body;
}

export async function followTestChannel(
  user: TestUser,
  { id, inviteToken }: Channel,
): Promise<Channel> {
  return (await user.post(`/channels/${id}/follow`, { inviteToken }).expect(200)).body;
}

export async function createTestPost(
  owner: TestUser,
  channel: Channel,
  fields: Partial<CreatePostRequest> = {},
): Promise<Post> {
  const request = { text: 'Three spots for tomorrow', ...fields };
  return (await owner.post(`/channels/${channel.id}/posts`, request).expect(201)).body;
}

export async function createTestFollower(
  backend: { url: string },
  channel: Channel,
  username?: string,
) {
  const follower = await createTestUser(backend, username);
  await followTestChannel(follower, channel);
  return follower;
}

/** A channel that "ines" owns and "mira" follows. */
export async function createFollowedChannel(
  backend: { url: string },
  fields: Partial<CreateChannelRequest> = {},
) {
  const owner = await createTestUser(backend, 'ines');
  const channel = await createTestChannel(owner, fields);
  return { owner, channel, follower: await createTestFollower(backend, channel, 'mira') };
}

/** Resolves to the id of the stored comment. */
export async function createTestComment(
  commenter: TestUser,
  post: Post,
  fields: Partial<SendMessagePayload> = {},
): Promise<string> {
  return sendTestMessage(await connectTestSocket(commenter), {
    chatId: post.discussionChatId,
    ...fields,
  });
}
