import type { Chat, CreateChatRequest, Role } from '@samesky/contract';

import { createTestUser, type TestUser } from './users';

export async function createTestChat(
  creator: TestUser,
  fields: Partial<CreateChatRequest> = {},
): Promise<Chat> {
  const request = {
    name: 'Harbour sunsets',
    topicLabels: ['sunset'],
    privacy: 'public',
    type: 'regular',
    ...fields,
  };
  return (await creator.post('/chats', request).expect(201)).body;
}

export async function joinTestChat(user: TestUser, { id, inviteToken }: Chat): Promise<Chat> {
  return (await user.post(`/chats/${id}/join`, { inviteToken }).expect(200)).body;
}

/** A new user who has joined `chat`. */
export async function createTestMember(
  backend: { url: string },
  chat: Chat,
  username?: string,
): Promise<TestUser> {
  const user = await createTestUser(backend, username);
  await joinTestChat(user, chat);
  return user;
}

/** A chat with two new users: its admin "mira", and "tomas_k" in the role of a joiner. */
export async function createTestGroup(
  backend: { url: string },
  fields: Partial<CreateChatRequest> = {},
) {
  const admin = await createTestUser(backend, 'mira');
  const chat = await createTestChat(admin, fields);
  const member = await createTestMember(backend, chat, 'tomas_k');
  return { admin, chat, member };
}

export async function setTestRole(
  admin: TestUser,
  chat: Chat,
  member: TestUser,
  role: Role,
): Promise<void> {
  await admin.patch(`/chats/${chat.id}/members/${member.id}`, { role }).expect(200);
}
