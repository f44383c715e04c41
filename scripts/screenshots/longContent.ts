import { linkPaths, MESSAGE_MAX_LENGTH } from '@samesky/contract';

import { connectTestSocket } from '../../test/backend/testSocket';
import {
  createTestChannel,
  createTestPost,
  followTestChannel,
} from '../../test/factories/channels';
import { createTestChat, createTestMember } from '../../test/factories/chats';
import { createTestDmRequest } from '../../test/factories/dmRequests';
import { sendTestMessage } from '../../test/factories/messages';
import { createTestUser, type TestUser } from '../../test/factories/users';

const LONG_TITLE = 'Wednesday evening waterfront watchers 🌅';
const LONGEST_MESSAGE = ''.padEnd(MESSAGE_MAX_LENGTH, 'The light keeps changing over the water. ');
const UNUSUAL_TEXTS = [
  '🌅😍🔥',
  'الغروب جميل جدًا من الميناء هذا المساء',
  'השקיעה הערב פשוט מדהימה',
  `https://samesky.test/${'a'.repeat(60)}`,
];

export interface LongContent {
  user: TestUser;
  paths: Record<
    | 'longChat'
    | 'longThread'
    | 'longInvite'
    | 'longChannel'
    | 'longPost'
    | 'emptyChat'
    | 'emptyChannel',
    string
  >;
}

/** Content that strains a layout. It is private, so that it stays out of the other scenes. */
export async function createLongContent(backend: { url: string }): Promise<LongContent> {
  const user = await createTestUser(backend, 'wilhelmina_wommerman');
  const chat = await createTestChat(user, { name: LONG_TITLE, privacy: 'private' });
  const channel = await createTestChannel(user, { name: LONG_TITLE, privacy: 'private' });
  const post = await createTestPost(user, channel, { text: LONGEST_MESSAGE });
  const emptyChat = await createTestChat(user, { name: 'Roof garden', privacy: 'private' });
  const emptyChannel = await createTestChannel(user, { name: 'Tide tables', privacy: 'private' });

  const member = await createTestMember(backend, chat, 'maximilian_mowwbrown');
  await followTestChannel(member, channel);
  await createTestDmRequest(member, user);
  const sender = await connectTestSocket(member);
  const rootId = await sendTestMessage(sender, { chatId: chat.id, text: LONGEST_MESSAGE });
  for (const text of UNUSUAL_TEXTS) {
    await sendTestMessage(sender, { chatId: chat.id, parentId: rootId, text });
    await sendTestMessage(sender, { chatId: post.discussionChatId, text });
  }

  return {
    user,
    paths: {
      longChat: linkPaths.chat(chat.id),
      longThread: linkPaths.thread(chat.id, rootId),
      longInvite: `/invite/${chat.inviteToken}`,
      longChannel: linkPaths.channel(channel.id),
      longPost: linkPaths.post(post.id),
      emptyChat: linkPaths.chat(emptyChat.id),
      emptyChannel: linkPaths.channel(emptyChannel.id),
    },
  };
}
