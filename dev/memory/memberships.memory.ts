import type {
  MembershipRecord,
  MembershipRepository,
} from '../../backend/src/modules/memberships/memberships.repository';
import type { MemoryTables } from './memoryTables';

export function findMembership(
  tables: MemoryTables,
  chatId: string,
  userId: string,
): MembershipRecord | undefined {
  return tables.memberships.find(row => row.chatId === chatId && row.userId === userId);
}

export function createMemoryMembershipRepository(tables: MemoryTables): MembershipRepository {
  return {
    async insertMembership(membership) {
      const chat = tables.chats.find(({ id }) => id === membership.chatId);
      if (!chat || findMembership(tables, chat.id, membership.userId)) return;
      tables.memberships.push({
        ...membership,
        isMuted: false,
        lastReadSequence: chat.lastSequence,
        lastReadAt: membership.joinedAt,
      });
      chat.memberCount += 1;
    },
  };
}
