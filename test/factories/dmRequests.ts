import type { DmRequest } from '@samesky/contract';

import type { TestUser } from './users';

export async function createTestDmRequest(
  sender: TestUser,
  receiver: TestUser,
): Promise<DmRequest> {
  return (await sender.post('/dm-requests', { toId: receiver.id }).expect(201)).body;
}

/** `first` asks and `second` accepts. Resolves to the DM's chat id. */
export async function createTestDm(first: TestUser, second: TestUser): Promise<string> {
  const request = await createTestDmRequest(first, second);
  return (await second.post(`/dm-requests/${request.id}/accept`).expect(200)).body.chatId;
}
