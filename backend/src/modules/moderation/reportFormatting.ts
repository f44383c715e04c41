import type { EvidenceItem, ReportView } from './reports.repository';

/** Control and bidirectional characters, with which a user's text could rewrite the terminal. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Control}\p{Bidi_Control}]/gu;

function quoteText(text: string): string {
  return JSON.stringify(text).replace(UNSAFE_CHARACTER_PATTERN, '\uFFFD');
}

function formatUsername(username: string | null): string {
  return username === null ? '(deleted account)' : `@${username}`;
}

function formatEvidenceItem({ authorUsername, text, hasImage }: EvidenceItem): string {
  const parts = [`${formatUsername(authorUsername)}:`];
  if (hasImage) parts.push('[image]');
  if (text) parts.push(quoteText(text));
  return `    ${parts.join(' ')}`;
}

export function formatReportSummary(report: ReportView): string {
  const status = report.resolvedAt ? `resolved ${report.resolvedAt.toISOString()}` : 'open';
  return [
    `Report ${report.id} (${status})`,
    `  Filed:    ${report.createdAt.toISOString()} by ${formatUsername(report.reporterUsername)}`,
    `  Target:   ${report.targetKind} ${report.targetId}`,
    `  User:     ${formatUsername(report.targetUsername)}`,
    `  Reason:   ${quoteText(report.reason)}`,
  ].join('\n');
}

export function formatReportDetails(report: ReportView): string {
  const lines = [formatReportSummary(report)];
  if (report.chatId) lines.push(`  Chat:     ${report.chatId}`);
  if (report.hasEvidenceImage) lines.push('  Image:    kept; --save-image <file> writes it');
  if (report.evidence === null) lines.push('  Evidence: erased');
  else if (report.evidence.length === 0) lines.push('  Evidence: no messages');
  else lines.push('  Evidence:', ...report.evidence.map(formatEvidenceItem));
  return lines.join('\n');
}
