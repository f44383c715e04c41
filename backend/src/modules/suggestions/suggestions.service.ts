import type { Page, Suggestion } from '@samesky/contract';
import { subMinutes } from 'date-fns/subMinutes';
import { intersection, partition, union } from 'es-toolkit';

import type { AppContext } from '../../context';
import { requireOwnCapture } from '../captures/captures.service';
import type { SuggestionCandidate } from './suggestions.repository';
import { toSuggestion } from './suggestions.responses';

const SUGGESTION_COUNT = 10;
/** Without this reserve, ten large distant chats would hide the one at the user's own event. */
const RESERVED_NEARBY_MATCH_COUNT = 3;
const ACTIVE_WINDOW_MINUTES = 15;

/** Label matches come first. Each group keeps the order of `candidates`. */
function selectSuggestions(candidates: SuggestionCandidate[]): SuggestionCandidate[] {
  const [matches, others] = partition(candidates, ({ sharedLabels }) => sharedLabels.length > 0);
  const ordered = [...matches, ...others];
  const reserved = matches.filter(match => match.isNearby).slice(0, RESERVED_NEARBY_MATCH_COUNT);
  const selected = union(reserved, ordered).slice(0, SUGGESTION_COUNT);
  return intersection(ordered, selected);
}

export async function listSuggestions(
  context: AppContext,
  userId: string,
  captureId: string,
): Promise<Page<Suggestion>> {
  const { labels, lat, lng } = await requireOwnCapture(context, userId, captureId);
  const candidates = await context.repositories.suggestions.listCandidates(
    { userId, lat, lng },
    labels,
    { totalCount: SUGGESTION_COUNT, nearbyMatchCount: RESERVED_NEARBY_MATCH_COUNT },
  );
  const activeSince = subMinutes(context.clock.now(), ACTIVE_WINDOW_MINUTES);
  return {
    items: selectSuggestions(candidates).map(candidate => toSuggestion(candidate, activeSince)),
    nextCursor: null,
  };
}
