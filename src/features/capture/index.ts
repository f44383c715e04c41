// Scaffold: the agreed exports of this feature. Replace each with a re-export of its implementation.
export function CameraScreen(): null {
  return null;
}
export function SuggestionsScreen(): null {
  return null;
}
export function RecentCapturesScreen(): null {
  return null;
}
