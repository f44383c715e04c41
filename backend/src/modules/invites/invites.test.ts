import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { createFollowedChannel } from '../../../../test/factories/channels';
import { createTestChat } from '../../../../test/factories/chats';
import { createTestUser } from '../../../../test/factories/users';

describe.each(STORES)('invite previews on %s', store => {
  const backend = setUpTestBackend(store);

  it('shows only the summary of a private channel without a session', async () => {
    const { channel } = await createFollowedChannel(backend, {
      privacy: 'private',
      lat: 38.71,
      lng: -9.14,
    });

    const response = await backend.anonymous.get(`/invites/${channel.inviteToken}`);

    expect(response.body).toEqual({
      kind: 'channel',
      id: channel.id,
      name: channel.name,
      description: channel.description,
      tag: 'sunset',
      imageUrl: null,
      followerCount: 1,
      memberCount: 1,
      privacy: 'private',
      isJoined: false,
    });
  });

  it('shows only the summary of a private chat without a session', async () => {
    const chat = await createTestChat(await createTestUser(backend), { privacy: 'private' });

    const response = await backend.anonymous.get(`/invites/${chat.inviteToken}`);

    expect(response.body).toEqual({
      kind: 'chat',
      id: chat.id,
      name: chat.name,
      type: 'regular',
      topicLabels: ['sunset'],
      memberCount: 1,
      privacy: 'private',
      isJoined: false,
    });
  });

  it('reports that a member has joined the chat', async () => {
    const admin = await createTestUser(backend);
    const chat = await createTestChat(admin);

    const response = await admin.get(`/invites/${chat.inviteToken}`);

    expect(response.body.isJoined).toBe(true);
  });

  it.each(['owner', 'follower'] as const)(
    'reports that the %s has joined the channel',
    async role => {
      const { channel, ...users } = await createFollowedChannel(backend);

      const response = await users[role].get(`/invites/${channel.inviteToken}`);

      expect(response.body.isJoined).toBe(true);
    },
  );

  it('accepts only the new token after a regeneration', async () => {
    const { owner, channel } = await createFollowedChannel(backend);

    const { inviteToken } = (await owner.post(`/channels/${channel.id}/invite-token`)).body;

    await backend.anonymous.get(`/invites/${inviteToken}`).expect(200);
    const staleResponse = await backend.anonymous.get(`/invites/${channel.inviteToken}`);
    expect(staleResponse.body.error.code).toBe('INVITE_NOT_FOUND');
  });
});
