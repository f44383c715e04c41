import type { Chat, CreateChatRequest } from '@samesky/contract';

import type { TestUser } from './users';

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
