import { compact, orderBy, remove } from 'es-toolkit';

import type {
  ModerationAction,
  ModerationActionRepository,
} from '../../backend/src/modules/moderation/moderationActions.repository';
import type {
  ContentRecord,
  ReportedContentRepository,
} from '../../backend/src/modules/moderation/reportedContent.repository';
import type {
  ReportRecord,
  ReportRepository,
  ReportView,
} from '../../backend/src/modules/moderation/reports.repository';
import { findUsername } from './accounts.memory';
import { copyRow, type MemoryTables } from './memoryTables';

function createMemoryReportedContentRepository(tables: MemoryTables): ReportedContentRepository {
  const toContent = (
    authorId: string | null,
    text: string | null,
    imageId: string | null,
  ): ContentRecord => ({ authorId, authorUsername: findUsername(tables, authorId), text, imageId });

  return {
    async findMessageContent(messageId) {
      const message = tables.messages.find(({ id, deletedAt }) => id === messageId && !deletedAt);
      if (!message) return null;
      return {
        ...toContent(message.senderId, message.text, message.imageId),
        chatId: message.chatId,
      };
    },

    async findPostContent(postId) {
      const post = tables.posts.find(({ id }) => id === postId);
      const channel = tables.channels.find(({ id }) => id === post?.channelId);
      if (!post || !channel) return null;
      return {
        ...toContent(channel.ownerId, post.text, post.imageId),
        chatId: post.discussionChatId,
      };
    },

    async findChatContent(chatId) {
      const chat = tables.chats.find(({ id }) => id === chatId);
      if (!chat) return null;
      const text = [chat.name, ...chat.topicLabels].join(' | ');
      return { ...toContent(chat.createdBy, text, null), chatId };
    },

    async findChannelContent(channelId) {
      const channel = tables.channels.find(({ id }) => id === channelId);
      if (!channel) return null;
      const text = compact([channel.name, channel.tag, channel.description]).join(' | ');
      return toContent(channel.ownerId, text, channel.imageId);
    },

    listLastMessages: async (chatId, senderId, limit) =>
      tables.messages
        .filter(message => message.chatId === chatId && !message.deletedAt)
        .filter(message => senderId === null || message.senderId === senderId)
        .slice(-limit)
        .reverse()
        .map(message => toContent(message.senderId, message.text, message.imageId)),
  };
}

function createMemoryModerationActionRepository(): ModerationActionRepository {
  const actions: (ModerationAction & { claimedAt: Date | null })[] = [];

  return {
    async insertAction(action) {
      actions.push({ ...action, claimedAt: null });
    },

    async claimNextAction(now, staleBefore) {
      const action = actions.find(({ claimedAt }) => !claimedAt || claimedAt < staleBefore);
      if (action) action.claimedAt = now;
      return copyRow(action);
    },

    isActionPending: async actionId => actions.some(({ id }) => id === actionId),

    async deleteAction(actionId) {
      remove(actions, ({ id }) => id === actionId);
    },
  };
}

export function createMemoryReportRepository(tables: MemoryTables): ReportRepository {
  const findRow = (reportId: string): ReportRecord | undefined =>
    tables.reports.find(({ id }) => id === reportId);

  const toView = ({ evidenceImage, ...report }: ReportRecord): ReportView => ({
    ...report,
    reporterUsername: findUsername(tables, report.reporterId),
    targetUsername: findUsername(tables, report.targetUserId),
    hasEvidenceImage: evidenceImage !== null,
  });

  return {
    ...createMemoryReportedContentRepository(tables),
    ...createMemoryModerationActionRepository(),

    async insertReport(report) {
      tables.reports.push({ ...report, resolvedAt: null });
    },

    async findReport(reportId) {
      const report = findRow(reportId);
      return report ? toView(report) : null;
    },

    findEvidenceImage: async reportId => findRow(reportId)?.evidenceImage ?? null,

    listOpenReports: async limit =>
      tables.reports
        .filter(report => !report.resolvedAt)
        .slice(0, limit)
        .map(toView),

    async listResolvedReports(limit) {
      const reports = tables.reports.filter(report => report.resolvedAt);
      return orderBy(reports, ['resolvedAt'], ['desc']).slice(0, limit).map(toView);
    },

    async resolveReport(reportId, resolvedAt) {
      const report = findRow(reportId);
      if (report) report.resolvedAt ??= resolvedAt;
    },

    async eraseEvidence(resolvedBefore) {
      for (const report of tables.reports) {
        if (report.resolvedAt && report.resolvedAt < resolvedBefore) {
          Object.assign(report, { evidence: null, evidenceImage: null });
        }
      }
    },
  };
}
