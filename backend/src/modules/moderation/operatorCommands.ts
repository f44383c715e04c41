import { writeFile } from 'node:fs/promises';

import { idSchema } from '@samesky/contract';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import type { UserRecord } from '../accounts/accounts.repository';
import { dispatchAction } from './moderationActions.service';
import { formatReportDetails, formatReportSummary } from './reportFormatting';
import type { ReportView } from './reports.repository';

// Each command resolves to the text that the tool prints.

const REMOVALS = {
  message: { finderName: 'findMessageContent', actionKind: 'removeMessage' },
  post: { finderName: 'findPostContent', actionKind: 'removePost' },
  chat: { finderName: 'findChatContent', actionKind: 'removeChat' },
  channel: { finderName: 'findChannelContent', actionKind: 'removeChannel' },
} as const;

function formatRemoval(target: string, isFinished: boolean): string {
  return isFinished ? `Removed ${target}.` : `A server is still removing ${target}.`;
}

function parseId(input: string): string {
  const { data: id } = idSchema.safeParse(input);
  if (!id) throw new AppError('INVALID_INPUT', `Expected a UUID, but got "${input}"`);
  return id;
}

async function requireReport(context: AppContext, reportId: string): Promise<ReportView> {
  const report = await context.repositories.reports.findReport(parseId(reportId));
  if (!report) throw new AppError('REPORT_NOT_FOUND', `No report has the id ${reportId}`);
  return report;
}

async function requireUserByName(context: AppContext, input: string): Promise<UserRecord> {
  const username = input.replace(/^@/, '').toLowerCase();
  const user = await context.repositories.accounts.findUserByUsername(username);
  if (!user) throw new AppError('USER_NOT_FOUND', `No user has the username "${username}"`);
  return user;
}

export async function listReports(
  { repositories: { reports } }: AppContext,
  status: 'open' | 'resolved',
  limit: number,
): Promise<string> {
  const items =
    status === 'open'
      ? await reports.listOpenReports(limit + 1)
      : await reports.listResolvedReports(limit + 1);
  if (items.length === 0) return `No ${status} reports.`;

  const paragraphs = items.slice(0, limit).map(formatReportSummary);
  if (items.length > limit) paragraphs.push('There are more. Raise --limit to list them.');
  return paragraphs.join('\n\n');
}

export async function showReport(
  context: AppContext,
  reportId: string,
  imagePath?: string,
): Promise<string> {
  const report = await requireReport(context, reportId);
  if (imagePath === undefined) return formatReportDetails(report);

  const image = await context.repositories.reports.findEvidenceImage(report.id);
  if (!image) throw new AppError('IMAGE_NOT_FOUND', `Report ${report.id} has no image`);
  await writeFile(imagePath, image, { flag: 'wx', mode: 0o600 });
  return `${formatReportDetails(report)}\n\nWrote the image to ${imagePath}.`;
}

export async function resolveReport(context: AppContext, reportId: string): Promise<string> {
  const { id } = await requireReport(context, reportId);
  await context.repositories.reports.resolveReport(id, context.clock.now());
  return `Resolved report ${id}.`;
}

export async function removeContent(
  context: AppContext,
  kind: keyof typeof REMOVALS,
  input: string,
): Promise<string> {
  const id = parseId(input);
  const { finderName, actionKind } = REMOVALS[kind];
  if (!(await context.repositories.reports[finderName](id))) {
    throw new AppError('INVALID_INPUT', `No ${kind} has the id ${id}`);
  }
  const isFinished = await dispatchAction(context, actionKind, id);
  return formatRemoval(`${kind} ${id}`, isFinished);
}

export async function removeUserData(
  context: AppContext,
  kind: 'avatar' | 'account',
  input: string,
): Promise<string> {
  const { id, username } = await requireUserByName(context, input);
  const isFinished = await dispatchAction(
    context,
    kind === 'avatar' ? 'removeAvatar' : 'removeAccount',
    id,
  );
  return formatRemoval(`the ${kind} of @${username}`, isFinished);
}

export async function suspendUser(
  context: AppContext,
  input: string,
  { removesContent }: { removesContent: boolean },
): Promise<string> {
  const { id, username } = await requireUserByName(context, input);
  await context.repositories.accounts.setSuspendedAt(id, context.clock.now());
  await dispatchAction(context, 'disconnectUser', id);
  if (!removesContent) return `Suspended @${username}.`;

  const isFinished = await dispatchAction(context, 'removeUserContent', id);
  return `Suspended @${username}. ${formatRemoval('their content', isFinished)}`;
}

export async function unsuspendUser(context: AppContext, input: string): Promise<string> {
  const { id, username } = await requireUserByName(context, input);
  await context.repositories.accounts.setSuspendedAt(id, null);
  return `Ended the suspension of @${username}.`;
}
