import { DISCOVER_RADIUS_KM } from '@samesky/contract';
import { countBy, deburr, orderBy } from 'es-toolkit';

import type { DiscoverRepository } from '../../backend/src/modules/discover/discover.repository';
import type {
  ListingKind,
  ListingRecord,
  Viewer,
} from '../../backend/src/modules/discover/listings.sql';
import { listListings } from './listings.memory';
import type { MemoryTables } from './memoryTables';

function foldText(text: string): string {
  return deburr(text).toLowerCase();
}

function hasEveryWord({ name, labels }: ListingRecord, query: string): boolean {
  const searchedText = foldText([name, ...labels].join(' '));
  const words = foldText(query).split(' ');
  return query !== '' && words.every(word => searchedText.includes(word));
}

export function createMemoryDiscoverRepository(tables: MemoryTables): DiscoverRepository {
  function listByActivity(viewer: Viewer, kind: ListingKind): ListingRecord[] {
    const listings = listListings(tables, viewer).filter(listing => listing.kind === kind);
    return orderBy(listings, ['messages24h', 'memberCount', 'id'], ['desc']);
  }

  return {
    listPopular: async (viewer, kind, limit) => listByActivity(viewer, kind).slice(0, limit),

    listNearby: async (viewer, kind, limit) =>
      listByActivity(viewer, kind)
        .filter(({ distanceKm }) => distanceKm !== null && distanceKm <= DISCOVER_RADIUS_KM)
        .slice(0, limit),

    listChannelsAfter: async (viewer, position, limit) =>
      listByActivity(viewer, 'channel')
        .filter(({ memberCount, id }) =>
          memberCount === position.memberCount
            ? id < position.id
            : memberCount < position.memberCount,
        )
        .slice(0, limit),

    async listMatches(viewer, kind, { text, label }, limit) {
      const matches = listByActivity(viewer, kind).filter(
        listing => hasEveryWord(listing, text) || hasEveryWord(listing, label),
      );
      const isNameMatch = ({ name }: ListingRecord): boolean => foldText(name) === foldText(text);
      return orderBy(matches, [isNameMatch, 'memberCount', 'id'], ['desc']).slice(0, limit);
    },

    async listChangedActivity(windowStart) {
      const messageCounts = countBy(
        tables.messages.filter(message => message.createdAt > windowStart && !message.deletedAt),
        message => message.chatId,
      );
      return tables.chats.flatMap(chat => {
        const messages24h = messageCounts[chat.id] ?? 0;
        return messages24h === chat.messages24h ? [] : { chatId: chat.id, messages24h };
      });
    },

    async updateActivity(activities) {
      for (const { chatId, messages24h } of activities) {
        const chat = tables.chats.find(({ id }) => id === chatId);
        if (chat) chat.messages24h = messages24h;
      }
    },
  };
}
