import type { Database } from '../../database/pool';
import {
  createModerationActionRepository,
  type ModerationActionRepository,
} from './moderationActions.repository';
import {
  createReportedContentRepository,
  type ReportedContentRepository,
} from './reportedContent.repository';

export interface EvidenceItem {
  authorUsername: string | null;
  text: string | null;
  hasImage: boolean;
}

export interface ReportRecord {
  id: string;
  /** Null once the account is deleted, like `targetUserId`. */
  reporterId: string | null;
  targetKind: 'user' | 'message' | 'post' | 'chat' | 'channel';
  targetId: string;
  /** The reported user, or the author of the reported content. */
  targetUserId: string | null;
  chatId: string | null;
  reason: string;
  /** Oldest first. Null once the evidence has been erased. */
  evidence: EvidenceItem[] | null;
  /** A JPEG file. */
  evidenceImage: Buffer | null;
  createdAt: Date;
  resolvedAt: Date | null;
}

export interface ReportView extends Omit<ReportRecord, 'evidenceImage'> {
  reporterUsername: string | null;
  targetUsername: string | null;
  hasEvidenceImage: boolean;
}

export interface ReportRepository extends ReportedContentRepository, ModerationActionRepository {
  insertReport(report: Omit<ReportRecord, 'resolvedAt'>): Promise<void>;
  findReport(reportId: string): Promise<ReportView | null>;
  findEvidenceImage(reportId: string): Promise<Buffer | null>;
  /** Oldest first. */
  listOpenReports(limit: number): Promise<ReportView[]>;
  /** Most recently resolved first. */
  listResolvedReports(limit: number): Promise<ReportView[]>;
  /** Leaves a resolved report unchanged. */
  resolveReport(reportId: string, resolvedAt: Date): Promise<void>;
  eraseEvidence(resolvedBefore: Date): Promise<void>;
}

const REPORT_VIEW_COLUMNS = `
  id, reporter_id AS "reporterId", target_kind AS "targetKind", target_id AS "targetId",
  target_user_id AS "targetUserId", chat_id AS "chatId", reason, evidence,
  evidence_image IS NOT NULL AS "hasEvidenceImage", created_at AS "createdAt",
  resolved_at AS "resolvedAt",
  (SELECT username FROM users WHERE users.id = reporter_id) AS "reporterUsername",
  (SELECT username FROM users WHERE users.id = target_user_id) AS "targetUsername"`;

export function createReportRepository(database: Database): ReportRepository {
  return {
    ...createReportedContentRepository(database),
    ...createModerationActionRepository(database),

    async insertReport(report) {
      await database.query(
        `INSERT INTO reports (id, reporter_id, target_kind, target_id, target_user_id, chat_id,
           reason, evidence, evidence_image, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
        [
          report.id,
          report.reporterId,
          report.targetKind,
          report.targetId,
          report.targetUserId,
          report.chatId,
          report.reason,
          JSON.stringify(report.evidence),
          report.evidenceImage,
          report.createdAt,
        ],
      );
    },

    async findReport(reportId) {
      const { rows } = await database.query<ReportView>(
        `SELECT ${REPORT_VIEW_COLUMNS} FROM reports WHERE id = $1`,
        [reportId],
      );
      return rows[0] ?? null;
    },

    async findEvidenceImage(reportId) {
      const { rows } = await database.query<Pick<ReportRecord, 'evidenceImage'>>(
        'SELECT evidence_image AS "evidenceImage" FROM reports WHERE id = $1',
        [reportId],
      );
      return rows[0]?.evidenceImage ?? null;
    },

    async listOpenReports(limit) {
      const { rows } = await database.query<ReportView>(
        `SELECT ${REPORT_VIEW_COLUMNS} FROM reports
         WHERE resolved_at IS NULL ORDER BY created_at LIMIT $1`,
        [limit],
      );
      return rows;
    },

    async listResolvedReports(limit) {
      const { rows } = await database.query<ReportView>(
        `SELECT ${REPORT_VIEW_COLUMNS} FROM reports
         WHERE resolved_at IS NOT NULL ORDER BY resolved_at DESC LIMIT $1`,
        [limit],
      );
      return rows;
    },

    async resolveReport(reportId, resolvedAt) {
      await database.query(
        'UPDATE reports SET resolved_at = $2 WHERE id = $1 AND resolved_at IS NULL',
        [reportId, resolvedAt],
      );
    },

    async eraseEvidence(resolvedBefore) {
      await database.query(
        `UPDATE reports SET evidence = NULL, evidence_image = NULL
         WHERE evidence IS NOT NULL AND resolved_at < $1`,
        [resolvedBefore],
      );
    },
  };
}
