import { linkPaths, type Channel, type Chat, type Message, type Post } from '@samesky/contract';

import { drawArtwork } from '../../dev/seed/artwork';
import { createTestCapture } from '../../test/factories/captures';
import { createAdultUser } from '../../test/factories/selfie';
import { createTestUser, signInTestUser, type TestUser } from '../../test/factories/users';
import { createLongContent, type LongContent } from './longContent';
import type { SeededBackend } from './seededBackend';

/** `sam` is a member, `mira` the chat's admin and `ines` the channel's owner. */
export type UserName = 'sam' | 'mira' | 'ines' | 'newcomer' | 'adult' | 'matched' | 'longNamed';

type PathName =
  | 'chat'
  | 'thread'
  | 'interview'
  | 'directChat'
  | 'invite'
  | 'channel'
  | 'post'
  | 'capture'
  | 'unmatchedCapture'
  | 'unlabeledCapture'
  | 'selfieRoom';

export interface SceneData {
  users: Record<UserName, TestUser>;
  paths: Record<PathName, string> & LongContent['paths'];
}

async function findListItem<Item>(
  user: TestUser,
  listPath: string,
  isMatch: (item: Item) => boolean,
): Promise<Item> {
  const { items }: { items: Item[] } = (await user.get(listPath).expect(200)).body;
  const item = items.find(isMatch);
  if (!item) throw new Error(`GET ${listPath} lacks an item that the screenshots need`);
  return item;
}

async function createCapturePath(
  backend: SeededBackend,
  user: TestUser,
  labels: string[],
): Promise<string> {
  const { reading } = backend.labeler;
  backend.labeler.reading = { ...reading, labels };
  const capture = await createTestCapture(user, { lat: 38.71, lng: -9.14 });
  backend.labeler.reading = reading;
  return `/captures/${capture.id}`;
}

/** Resolves to the chat id of the match, or to null while the user waits. */
async function joinSelfieQueue(user: TestUser): Promise<string | null> {
  const image = (await user.postImage('/images', await drawArtwork('night')).expect(201)).body;
  return (await user.post('/selfie/queue', { imageId: image.id }).expect(201)).body.matchedChatId;
}

/** Finds the seeded content that the scenes show, and adds what the seed lacks. */
export async function createSceneData(backend: SeededBackend): Promise<SceneData> {
  const sam = await signInTestUser(backend, 'sam@samesky.test', 'iPhone');
  const mira = await signInTestUser(backend, 'mira@samesky.test');
  const ines = await signInTestUser(backend, 'ines@samesky.test');
  const newcomer = await createTestUser(backend, 'robin');
  const adult = await createAdultUser(backend, 'alex');
  const matched = await createAdultUser(backend, 'kim');
  const longContent = await createLongContent(backend);

  const chat = await findListItem<Chat>(mira, '/chats', ({ name }) => name === 'Harbour sunsets');
  const { inviteToken } = (await mira.get(`/chats/${chat.id}`).expect(200)).body;
  const threadRoot = await findListItem<Message>(
    sam,
    `/chats/${chat.id}/messages`,
    ({ replyCount }) => replyCount > 0,
  );
  const interview = await findListItem<Chat>(sam, '/chats', ({ type }) => type === 'interview');
  const directChat = await findListItem<Chat>(sam, '/chats', ({ kind }) => kind === 'dm');
  const channel = await findListItem<Channel>(
    ines,
    '/channels',
    ({ name }) => name === 'Chasing Light',
  );
  const post = await findListItem<Post>(
    ines,
    `/channels/${channel.id}/posts`,
    ({ commentCount }) => commentCount > 1,
  );
  await joinSelfieQueue(await createAdultUser(backend, 'noa'));

  return {
    users: { sam, mira, ines, newcomer, adult, matched, longNamed: longContent.user },
    paths: {
      ...longContent.paths,
      chat: linkPaths.chat(chat.id),
      thread: linkPaths.thread(chat.id, threadRoot.id),
      interview: linkPaths.chat(interview.id),
      directChat: linkPaths.chat(directChat.id),
      invite: linkPaths.invite(inviteToken),
      channel: linkPaths.channel(channel.id),
      post: linkPaths.post(post.id),
      unlabeledCapture: await createCapturePath(backend, sam, []),
      unmatchedCapture: await createCapturePath(backend, sam, ['origami']),
      capture: await createCapturePath(backend, sam, ['sunset']),
      selfieRoom: `/selfie/${await joinSelfieQueue(matched)}`,
    },
  };
}
