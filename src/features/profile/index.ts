// Scaffold: the agreed exports of this feature. Replace each with a re-export of its implementation.
import type { PublicUser } from '@samesky/contract';

/** The author sheet: profile, request a DM, block, report. */
export function openUserSheet(_user: PublicUser, _chatId?: string): void {}
export function ProfileScreen(): null {
  return null;
}
export function DevicesScreen(): null {
  return null;
}
export function SharedProfileScreen(): null {
  return null;
}
export function UserSheetHost(): null {
  return null;
}
