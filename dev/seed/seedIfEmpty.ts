import { randomUUID } from 'node:crypto';

import { getJoinRole, type DmRequest } from '@samesky/contract';
import { subDays } from 'date-fns/subDays';

import type { AppContext } from '../../backend/src/context';
import { createChannel } from '../../backend/src/modules/channels/channels.service';
import { createGroupChat } from '../../backend/src/modules/chats/chats.service';
import { sendDmRequest } from '../../backend/src/modules/dm-requests/dmRequests.service';
import { followChannel } from '../../backend/src/modules/follows/follows.service';
import { createPost } from '../../backend/src/modules/posts/posts.service';
import { CHANNELS } from './channels';
import { LOCAL_CHATS } from './localChats';
import {
  flattenMessages,
  rewindContext,
  seedMessages,
  uploadArtwork,
  type SeedContext,
} from './seedMessages';
import type { SeedChannel, SeedChat } from './seedTypes';
import { TEST_LOGINS } from './testLogins';
import { TOPIC_CHATS } from './topicChats';
import { AUTHOR_USERNAMES, READER_USERNAMES } from './usernames';

/** Returns the function that maps a seeded username to its id. */
async function seedUsers({ repositories }: AppContext): Promise<SeedContext['getUserId']> {
  const userIds = new Map(
    [...AUTHOR_USERNAMES, ...READER_USERNAMES].map(username => [username, randomUUID()]),
  );
  const createdAt = subDays(new Date(), 30);
  for (const [username, id] of userIds)
    await repositories.accounts.insertUser({ id, username, createdAt });

  function getUserId(username: string): string {
    const userId = userIds.get(username);
    if (!userId) throw new Error(`The seed has no user "${username}"`);
    return userId;
  }

  for (const { username, email } of TEST_LOGINS)
    await repositories.accounts.setEmail(getUserId(username), email);
  await repositories.accounts.updateUser(getUserId('mira'), { profileShared: true });
  return getUserId;
}

async function seedChat(baseContext: SeedContext, chat: SeedChat): Promise<void> {
  const {
    name,
    topicLabels,
    messages,
    privacy = 'public',
    type = 'regular',
    otherMembers = [],
  } = chat;
  const senders = flattenMessages(messages).map(message => message.from);
  const context = rewindContext(baseContext, chat.ageMinutes + senders.length);
  const adminId = context.getUserId(messages[0].from);
  const { id: chatId } = await createGroupChat(context, adminId, {
    name,
    topicLabels,
    privacy,
    type,
    ...chat.location,
  });

  const usernames = [...senders, ...otherMembers, ...READER_USERNAMES.slice(0, chat.readerCount)];
  await context.repositories.runInTransaction(async transaction => {
    for (const username of usernames) {
      await transaction.memberships.insertMembership({
        chatId,
        userId: context.getUserId(username),
        role: senders.includes(username) ? 'publisher' : getJoinRole(type),
        joinedAt: context.clock.now(),
      });
    }
  });
  await seedMessages(context, chatId, messages);
}

async function seedChannel(context: SeedContext, channel: SeedChannel): Promise<void> {
  const { name, description, tag, location } = channel;
  const ownerId = context.getUserId(channel.owner);
  const imageId = await uploadArtwork(context, ownerId, channel.artwork);
  const { id: channelId } = await createChannel(context, ownerId, {
    name,
    description,
    tag,
    privacy: 'public',
    imageId,
    ...location,
  });
  for (const username of [
    ...channel.followers,
    ...READER_USERNAMES.slice(0, channel.readerCount),
  ]) {
    await followChannel(context, context.getUserId(username), channelId, {});
  }

  for (const { text, ageMinutes, artwork, comments = [] } of channel.posts) {
    const postContext = rewindContext(context, ageMinutes);
    const postImageId = await uploadArtwork(postContext, ownerId, artwork);
    const post = await createPost(postContext, ownerId, channelId, { text, imageId: postImageId });
    await seedMessages(postContext, post.discussionChatId, comments);
  }
}

async function seedDirectMessages(context: SeedContext): Promise<void> {
  const requestDm = (from: string, to: string): Promise<DmRequest> =>
    sendDmRequest(
      context,
      { id: context.getUserId(from), username: from, avatarImageId: null },
      context.getUserId(to),
    );

  await requestDm('ana_b', 'sam');
  await requestDm('oskar', 'sam');
  await requestDm('tomas_k', 'sam');
  const { chatId } = await requestDm('sam', 'tomas_k');
  if (!chatId) throw new Error('Crossed DM requests did not create a chat');
  await seedMessages(context, chatId, [
    { from: 'tomas_k', text: 'I have a spare ticket for the derby. Want it?' },
    { from: 'sam', text: 'Yes! See you at the north gate' },
  ]);
}

export async function seedIfEmpty(appContext: AppContext): Promise<void> {
  if (await appContext.repositories.accounts.findUserByUsername('sam')) return;

  const context = rewindContext({ ...appContext, getUserId: await seedUsers(appContext) }, 160);
  for (const chat of [...LOCAL_CHATS, ...TOPIC_CHATS]) await seedChat(context, chat);
  for (const channel of CHANNELS) await seedChannel(context, channel);
  await seedDirectMessages(context);
}
