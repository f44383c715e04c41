import { orderBy, remove } from 'es-toolkit';

import type {
  DmRequestRecord,
  DmRequestRepository,
  DmRequestView,
} from '../../backend/src/modules/dm-requests/dmRequests.repository';
import { isEitherBlocked } from './blocks.memory';
import type { MemoryTables } from './memoryTables';

function getSortKey({ createdAt, id }: Pick<DmRequestRecord, 'createdAt' | 'id'>): string {
  return `${createdAt.toISOString()} ${id}`;
}

function listRequestViews(tables: MemoryTables): DmRequestView[] {
  return tables.dmRequests.flatMap(request => {
    const sender = tables.users.find(({ id }) => id === request.fromId);
    return sender ? { ...request, from: { ...sender } } : [];
  });
}

export function createMemoryDmRequestRepository(tables: MemoryTables): DmRequestRepository {
  return {
    lockRequestsBetween: async (...userIds) =>
      listRequestViews(tables).filter(
        ({ fromId, toId }) => userIds.includes(fromId) && userIds.includes(toId),
      ),

    async saveRequest(request) {
      remove(tables.dmRequests, row => row.fromId === request.fromId && row.toId === request.toId);
      tables.dmRequests.push({ ...request });
    },

    findRequest: async requestId =>
      listRequestViews(tables).find(({ id }) => id === requestId) ?? null,

    listPendingRequests: async (toId, position, limit) =>
      orderBy(listRequestViews(tables), [getSortKey], ['desc'])
        .filter(request => request.toId === toId && request.status === 'pending')
        .filter(request => !isEitherBlocked(tables, request.fromId, toId))
        .filter(request => !position || getSortKey(request) < getSortKey(position))
        .slice(0, limit),
  };
}
