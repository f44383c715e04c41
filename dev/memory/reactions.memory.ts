import { remove } from 'es-toolkit';

import type { ReactionRepository } from '../../backend/src/modules/reactions/reactions.repository';
import { copyRow, type MemoryTables } from './memoryTables';

export function createMemoryReactionRepository(tables: MemoryTables): ReactionRepository {
  return {
    lockMessage: async messageId => copyRow(tables.messages.find(({ id }) => id === messageId)),

    async deleteReaction(messageId, userId) {
      const [reaction] = remove(
        tables.reactions,
        row => row.messageId === messageId && row.userId === userId,
      );
      return reaction?.emoji ?? null;
    },

    insertReaction: async reaction => void tables.reactions.push(reaction),

    async updateTotals(messageId, totals) {
      const message = tables.messages.find(({ id }) => id === messageId);
      if (message) Object.assign(message, totals);
    },

    listReactedMessageIds: async userId =>
      tables.reactions.filter(row => row.userId === userId).map(row => row.messageId),
  };
}
