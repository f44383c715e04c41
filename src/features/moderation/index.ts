// Scaffold: the agreed exports of this feature. Replace each with a re-export of its implementation.
import type { ReportTarget } from '@samesky/contract';

/** Asks for a reason, sends the report and confirms with a toast. */
export function openReportSheet(_target: ReportTarget, _onReported?: () => void): void {}
export function BlockedUsersScreen(): null {
  return null;
}
export function CommunityRulesScreen(): null {
  return null;
}
export function PrivacyScreen(): null {
  return null;
}
export function ReportSheetHost(): null {
  return null;
}
