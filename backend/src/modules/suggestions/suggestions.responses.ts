import type { Suggestion } from '@samesky/contract';

import { roundDistance } from '../discover/discover.responses';
import { getThumbnailUrl } from '../images/images.responses';
import type { SuggestionCandidate } from './suggestions.repository';

export function toSuggestion(candidate: SuggestionCandidate, activeSince: Date): Suggestion {
  return {
    kind: candidate.kind,
    id: candidate.id,
    name: candidate.name,
    memberCount: candidate.memberCount,
    distanceKm: roundDistance(candidate.distanceKm),
    sharedLabels: candidate.sharedLabels,
    score: candidate.score,
    topicLabels: candidate.labels,
    type: candidate.type,
    imageUrl: candidate.imageId && getThumbnailUrl(candidate.imageId),
    isJoined: candidate.isJoined,
    isActive: candidate.lastActivityAt !== null && candidate.lastActivityAt >= activeSince,
  };
}
