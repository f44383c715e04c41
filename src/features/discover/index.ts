// Scaffold: the agreed exports of this feature. Replace each with a re-export of its implementation.
export function DiscoverScreen(): null {
  return null;
}
export function AllChannelsScreen(): null {
  return null;
}
export function NearbyMapScreen(): null {
  return null;
}
/** A card for one suggestion: cover, name, count and distance, "Active now", and Join, Follow or Open. */
export function SuggestionRow(_props: {
  suggestion: import('@samesky/contract').Suggestion;
}): null {
  return null;
}
