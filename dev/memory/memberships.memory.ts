import { remove, sortBy } from 'es-toolkit';

import type {
  MemberRecord,
  MembershipRecord,
  MembershipRepository,
  NewMembership,
} from '../../backend/src/modules/memberships/memberships.repository';
import type { MemoryTables } from './memoryTables';

export function findMembership(
  tables: MemoryTables,
  chatId: string,
  userId: string,
): MembershipRecord | undefined {
  return tables.memberships.find(row => row.chatId === chatId && row.userId === userId);
}

function getSortKey({ role, joinedAt, userId }: Omit<NewMembership, 'chatId'>): string {
  return `${role} ${joinedAt.toISOString()} ${userId}`;
}

export function listRankedMembers(tables: MemoryTables, chatId: string): MemberRecord[] {
  const memberships = tables.memberships.filter(row => row.chatId === chatId);
  return sortBy(memberships, [getSortKey]).flatMap(membership => {
    const user = tables.users.find(({ id }) => id === membership.userId);
    return user ? { ...membership, user: { ...user } } : [];
  });
}

export function createMemoryMembershipRepository(tables: MemoryTables): MembershipRepository {
  async function insertMembership(membership: NewMembership): Promise<void> {
    const chat = tables.chats.find(({ id }) => id === membership.chatId);
    if (!chat || findMembership(tables, chat.id, membership.userId)) return;
    tables.memberships.push({
      ...membership,
      isMuted: false,
      lastReadSequence: chat.lastSequence,
      lastReadAt: membership.joinedAt,
    });
    chat.memberCount += 1;
  }

  return {
    insertMembership,

    async insertMemberships(userIds, fields) {
      for (const userId of userIds) await insertMembership({ ...fields, userId });
    },

    async deleteMembership(chatId, userId) {
      const chat = tables.chats.find(({ id }) => id === chatId);
      const deletedRows = remove(
        tables.memberships,
        row => row.chatId === chatId && row.userId === userId,
      );
      if (chat) chat.memberCount -= deletedRows.length;
    },

    findMember: async (chatId, userId) =>
      listRankedMembers(tables, chatId).find(member => member.userId === userId) ?? null,

    listMembers: async (chatId, { query = '', position, limit }) =>
      listRankedMembers(tables, chatId)
        .filter(member => member.user.username.includes(query))
        .filter(member => !position || getSortKey(member) > getSortKey(position))
        .slice(0, limit),

    hasOtherAdmin: async (chatId, userId) =>
      tables.memberships.some(
        row => row.chatId === chatId && row.role === 'admin' && row.userId !== userId,
      ),

    async setRole(chatId, userId, role) {
      const membership = findMembership(tables, chatId, userId);
      if (membership) membership.role = role;
    },

    async setNonAdminRoles(chatId, role) {
      for (const membership of tables.memberships) {
        if (membership.chatId === chatId && membership.role !== 'admin') membership.role = role;
      }
    },

    async setMuted(chatId, userId, isMuted) {
      const membership = findMembership(tables, chatId, userId);
      if (membership) membership.isMuted = isMuted;
    },
  };
}
