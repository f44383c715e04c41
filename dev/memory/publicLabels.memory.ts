import { uniq } from 'es-toolkit';

import type { PublicLabelRepository } from '../../backend/src/modules/topics/publicLabels.repository';
import { toSearchKey } from '../../backend/src/modules/topics/searchKey';
import type { MemoryTables } from './memoryTables';

/** The most used first. */
function listPublicLabels({ chats, channels }: MemoryTables): string[] {
  const uses = [
    ...chats.filter(chat => chat.privacy === 'public').flatMap(chat => chat.topicLabels),
    ...channels.filter(channel => channel.privacy === 'public').flatMap(({ tag }) => tag ?? []),
  ];
  const countUses = (label: string): number => uses.filter(use => use === label).length;
  return uniq(uses).sort(
    (first, second) => countUses(second) - countUses(first) || first.localeCompare(second),
  );
}

export function createMemoryPublicLabelRepository(tables: MemoryTables): PublicLabelRepository {
  return {
    async listLabelCompletions(query, limit) {
      const key = toSearchKey(query);
      const labels = listPublicLabels(tables).filter(label => toSearchKey(label).includes(key));
      const prefixedLabels = labels.filter(label => toSearchKey(label).startsWith(key));
      return key === '' ? [] : uniq([...prefixedLabels, ...labels]).slice(0, limit);
    },

    // The service checks every candidate, so this store needs no index to narrow them down.
    listCandidateLabels: async () => listPublicLabels(tables),
  };
}
