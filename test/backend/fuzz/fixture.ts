import { createTestCapture } from '../../factories/captures';
import { createTestChannel, createTestPost, followTestChannel } from '../../factories/channels';
import { createTestGroup } from '../../factories/chats';
import { createTestDmRequest } from '../../factories/dmRequests';
import { createTestJpeg, uploadTestImage } from '../../factories/images';
import { sendTestMessage } from '../../factories/messages';
import type { TestBackend } from '../testBackend';
import { connectTestSocket } from '../testSocket';

/** One record of each kind. `user` may act on all of them, so requests reach the SQL. */
export async function createFixture(backend: TestBackend) {
  const { admin: user, chat, member } = await createTestGroup(backend);
  const [channel, followedChannel, socket, capture, image, dmRequest] = await Promise.all([
    createTestChannel(user),
    createTestChannel(member),
    connectTestSocket(user),
    createTestCapture(user),
    uploadTestImage(user),
    createTestDmRequest(member, user),
    user.patch('/me', { adultConfirmed: true, profileShared: true }).expect(200),
  ]);
  const [post, messageId] = await Promise.all([
    createTestPost(user, channel),
    sendTestMessage(socket, { chatId: chat.id }),
    followTestChannel(member, channel),
    followTestChannel(user, followedChannel),
  ]);

  const ids = {
    userId: user.id,
    memberId: member.id,
    chatId: chat.id,
    inviteToken: chat.inviteToken,
    channelId: channel.id,
    followedChannelId: followedChannel.id,
    postId: post.id,
    discussionChatId: post.discussionChatId,
    messageId,
    captureId: capture.id,
    imageId: image.id,
    dmRequestId: dmRequest.id,
  };
  return {
    ...ids,
    allIds: Object.values(ids),
    backend,
    user,
    socket,
    file: await createTestJpeg(),
  };
}

export type Fixture = Awaited<ReturnType<typeof createFixture>>;
