import { addTestEmail, getMailedCode } from '../../factories/users';
import type { Fixture } from './fixture';
import type { RouteInput } from './sendRouteRequest';

type CreateInput = (fixture: Fixture) => RouteInput | Promise<RouteInput>;

const ID = '5f0c1a52-7f0e-4d0b-9a55-3c1d2e4f6a7b';
const TIME = '2100-01-01T00:00:00.000Z';
const EMAIL = 'mira@samesky.test';
const LOCATION = { lat: 38.71, lng: -9.14 };
const PAGE_QUERY = { limit: 10, cursor: undefined };
const CHAT_SETTINGS = {
  name: 'North stand',
  topicLabels: ['sunset'],
  privacy: 'public',
  type: 'regular',
  ...LOCATION,
};
const CHANNEL_SETTINGS = {
  name: 'Match day',
  description: 'News',
  privacy: 'public',
  tag: 'sunset',
  imageId: null,
  ...LOCATION,
};

const selectCapture = ({ captureId }: Fixture) => ({ params: { id: captureId } });
const selectChannel = ({ channelId }: Fixture) => ({ params: { id: channelId } });
const selectChat = ({ chatId }: Fixture) => ({ params: { id: chatId } });
const selectDmRequest = ({ dmRequestId }: Fixture) => ({ params: { id: dmRequestId } });
const selectMessage = ({ messageId }: Fixture) => ({ params: { id: messageId } });
const selectPost = ({ postId }: Fixture) => ({ params: { id: postId } });
const selectFollower = ({ channelId, memberId }: Fixture) => ({
  params: { id: channelId, userId: memberId },
});
const selectMember = ({ chatId, memberId }: Fixture) => ({
  params: { id: chatId, userId: memberId },
});

/** These read no parameter and no body. */
export const ROUTES_WITHOUT_INPUT = [
  'GET /health',
  'GET /server-info',
  'GET /me',
  'GET /me/profile',
  'GET /notifications',
  'GET /selfie/queue',
  'DELETE /selfie/queue',
  'DELETE /sessions/current',
  'DELETE /me',
];

/** For each other route, a request that succeeds and has every input that the route reads. */
export const VALID_REQUESTS: Record<string, CreateInput> = {
  'POST /accounts': () => ({ body: { username: 'ines', deviceName: 'Phone' } }),
  'GET /usernames/:name/available': () => ({ params: { name: 'ines' } }),
  'PATCH /me': () => ({ body: { avatarImageId: null, profileShared: true, adultConfirmed: true } }),
  'POST /email/code': () => ({ body: { email: EMAIL } }),
  'POST /email/verify': async ({ backend, user }) => {
    await user.post('/email/code', { email: EMAIL }).expect(204);
    return { body: { email: EMAIL, code: getMailedCode(backend, EMAIL), deviceName: 'Phone' } };
  },
  'GET /sessions': () => ({ query: PAGE_QUERY, position: { id: ID, createdAt: TIME } }),
  'DELETE /sessions/:id': async ({ backend, user }) => {
    await addTestEmail(backend, user, EMAIL);
    return { params: { id: (await user.get('/sessions')).body.items[0].id } };
  },
  'PUT /push-token': () => ({ body: { token: ID } }),
  'GET /profiles/:username': ({ user }) => ({ params: { username: user.username } }),
  'GET /users/:id/relationship': ({ memberId }) => ({ params: { id: memberId } }),

  'GET /blocks': () => ({ query: PAGE_QUERY, position: 'ines' }),
  'PUT /blocks/:userId': ({ memberId }) => ({ params: { userId: memberId } }),
  'DELETE /blocks/:userId': ({ memberId }) => ({ params: { userId: memberId } }),
  'POST /reports': ({ chatId, memberId }) => ({
    body: {
      reason: 'Spam',
      targetUserId: memberId,
      chatId,
      messageId: undefined,
      postId: undefined,
      channelId: undefined,
    },
  }),

  'POST /images': ({ file }) => ({ form: { image: file } }),
  'GET /images/:id/:variant.jpg': ({ imageId }) => ({
    params: { id: imageId, variant: 'thumbnail' },
  }),
  'POST /captures': ({ file }) => ({ form: { image: file, ...LOCATION } }),
  'GET /captures': () => ({ query: PAGE_QUERY, position: 5 }),
  'GET /captures/:id': selectCapture,
  'PATCH /captures/:id': fixture => ({ ...selectCapture(fixture), body: { labels: ['sunset'] } }),
  'DELETE /captures/:id': selectCapture,
  'GET /topics': () => ({ query: { query: 'sun' } }),
  'GET /suggestions': ({ captureId }) => ({ query: { captureId } }),
  'GET /discover': () => ({ query: { ...LOCATION, query: 'sunset' } }),
  'GET /discover/channels': () => ({
    query: { ...PAGE_QUERY, ...LOCATION },
    position: { memberCount: 5, id: ID },
  }),
  'GET /invites/:inviteToken': ({ inviteToken }) => ({ params: { inviteToken } }),

  'POST /chats': () => ({ body: CHAT_SETTINGS }),
  'GET /chats': () => ({ query: PAGE_QUERY, position: { lastActivityAt: TIME, id: ID } }),
  'GET /chats/:id': selectChat,
  'PATCH /chats/:id': fixture => ({ ...selectChat(fixture), body: CHAT_SETTINGS }),
  'DELETE /chats/:id': selectChat,
  'POST /chats/:id/invite-token': selectChat,
  'PUT /chats/:id/mute': selectChat,
  'DELETE /chats/:id/mute': selectChat,
  'POST /chats/:id/join': fixture => ({ ...selectChat(fixture), body: { inviteToken: null } }),
  'GET /chats/:id/members': fixture => ({
    ...selectChat(fixture),
    query: { ...PAGE_QUERY, query: 'to' },
    position: { role: 'admin', joinedAt: TIME, userId: ID },
  }),
  'PATCH /chats/:id/members/:userId': fixture => ({
    ...selectMember(fixture),
    body: { role: 'subscriber' },
  }),
  'DELETE /chats/:id/members/:userId': fixture => ({
    ...selectMember(fixture),
    query: { ban: true },
  }),
  'GET /chats/:id/bans': fixture => ({
    ...selectChat(fixture),
    query: PAGE_QUERY,
    position: 'ines',
  }),
  'DELETE /chats/:id/bans/:userId': selectMember,

  'GET /chats/:id/messages': fixture => ({
    ...selectChat(fixture),
    query: { ...PAGE_QUERY, parentId: fixture.messageId },
    position: 5,
  }),
  'GET /messages/:id': selectMessage,
  'DELETE /messages/:id': selectMessage,
  'PUT /messages/:id/reaction': fixture => ({ ...selectMessage(fixture), body: { emoji: '🔥' } }),
  'DELETE /messages/:id/reaction': selectMessage,

  'POST /channels': () => ({ body: CHANNEL_SETTINGS }),
  'GET /channels': () => ({ query: PAGE_QUERY, position: { lastActivityAt: TIME, id: ID } }),
  'GET /channels/:id': selectChannel,
  'PATCH /channels/:id': fixture => ({ ...selectChannel(fixture), body: CHANNEL_SETTINGS }),
  'DELETE /channels/:id': selectChannel,
  'POST /channels/:id/invite-token': selectChannel,
  'POST /channels/:id/follow': fixture => ({
    ...selectChannel(fixture),
    body: { inviteToken: null },
  }),
  'PUT /channels/:id/mute': ({ followedChannelId }) => ({ params: { id: followedChannelId } }),
  'DELETE /channels/:id/mute': ({ followedChannelId }) => ({ params: { id: followedChannelId } }),
  'DELETE /channels/:id/follow': ({ followedChannelId }) => ({ params: { id: followedChannelId } }),
  'POST /channels/:id/read': ({ followedChannelId }) => ({
    params: { id: followedChannelId },
    body: { sequence: 1 },
  }),
  'GET /channels/:id/followers': fixture => ({
    ...selectChannel(fixture),
    query: PAGE_QUERY,
    position: { createdAt: TIME, userId: ID },
  }),
  'DELETE /channels/:id/followers/:userId': fixture => ({
    ...selectFollower(fixture),
    query: { ban: true },
  }),
  'GET /channels/:id/bans': fixture => ({
    ...selectChannel(fixture),
    query: PAGE_QUERY,
    position: 'ines',
  }),
  'DELETE /channels/:id/bans/:userId': selectFollower,

  'GET /channels/:id/posts': fixture => ({
    ...selectChannel(fixture),
    query: PAGE_QUERY,
    position: 5,
  }),
  'POST /channels/:id/posts': fixture => ({
    ...selectChannel(fixture),
    body: { text: 'News', imageId: null, clientPostId: undefined },
  }),
  'GET /posts/:id': selectPost,
  'PATCH /posts/:id': fixture => ({
    ...selectPost(fixture),
    body: { text: 'News', imageId: null },
  }),
  'DELETE /posts/:id': selectPost,
  'PUT /posts/:id/pin': selectPost,
  'DELETE /posts/:id/pin': selectPost,

  'GET /dm-requests': () => ({ query: PAGE_QUERY, position: { createdAt: TIME, id: ID } }),
  'POST /dm-requests': ({ memberId }) => ({ body: { toId: memberId } }),
  'POST /dm-requests/:id/accept': selectDmRequest,
  'POST /dm-requests/:id/decline': selectDmRequest,
  'POST /selfie/queue': ({ imageId }) => ({ body: { imageId } }),
};
