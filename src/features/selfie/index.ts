// Scaffold: the agreed exports of this feature. Replace each with a re-export of its implementation.
export function SelfieScreen(): null {
  return null;
}
export function SelfieRoomScreen(): null {
  return null;
}
export function useSelfieEvents(): void {}
