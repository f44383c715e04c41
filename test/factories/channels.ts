import type { Channel, CreateChannelRequest, CreatePostRequest, Post } from '@samesky/contract';

import type { TestUser } from './users';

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
