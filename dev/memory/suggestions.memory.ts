import { SUGGESTION_RADIUS_KM } from '@samesky/contract';
import { intersection, orderBy } from 'es-toolkit';

import type { SuggestionRepository } from '../../backend/src/modules/suggestions/suggestions.repository';
import { listListings } from './listings.memory';
import type { MemoryTables } from './memoryTables';

export function createMemorySuggestionRepository(tables: MemoryTables): SuggestionRepository {
  return {
    async listCandidates(viewer, labels) {
      const scoredListings = listListings(tables, viewer).map(listing => {
        const sharedLabels = intersection(labels, listing.labels);
        const isNearby = listing.distanceKm !== null && listing.distanceKm <= SUGGESTION_RADIUS_KM;
        const score =
          sharedLabels.length * 2 + Number(isNearby) + Math.log10(listing.memberCount + 1);
        return { ...listing, sharedLabels, isNearby, score };
      });
      return orderBy(
        scoredListings.filter(({ isNearby, sharedLabels }) => isNearby || sharedLabels.length > 0),
        ['score', ({ distanceKm }) => distanceKm ?? Infinity, 'id'],
        ['desc', 'asc', 'desc'],
      );
    },
  };
}
