import type { Database } from '../../database/pool';

export interface CaptureLabels {
  labels: string[];
  alternativeLabels: string[];
}

export interface NewCapture extends CaptureLabels {
  id: string;
  userId: string;
  lat: number | null;
  lng: number | null;
  createdAt: Date;
}

export interface CaptureRecord extends NewCapture {
  /** Increases with every capture. */
  sequence: number;
}

export interface CaptureRepository {
  insertCapture(capture: NewCapture): Promise<void>;
  findCapture(captureId: string): Promise<CaptureRecord | null>;
  /** Newest first. */
  listCaptures(
    userId: string,
    beforeSequence: number | null,
    limit: number,
  ): Promise<CaptureRecord[]>;
  updateCaptureLabels(captureId: string, labels: CaptureLabels): Promise<void>;
  deleteCapture(captureId: string): Promise<void>;
  deleteExpiredCaptures(createdUntil: Date): Promise<void>;
}

// The cast makes `pg` return a number instead of a string.
const CAPTURE_COLUMNS = `
  id, sequence::double precision, user_id AS "userId", labels,
  alternative_labels AS "alternativeLabels", lat, lng, created_at AS "createdAt"`;

export function createCaptureRepository(database: Database): CaptureRepository {
  return {
    async insertCapture({ id, userId, labels, alternativeLabels, lat, lng, createdAt }) {
      await database.query(
        `INSERT INTO captures (id, user_id, labels, alternative_labels, lat, lng, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)`,
        [id, userId, labels, alternativeLabels, lat, lng, createdAt],
      );
    },

    async findCapture(captureId) {
      const { rows } = await database.query<CaptureRecord>(
        `SELECT ${CAPTURE_COLUMNS} FROM captures WHERE id = $1`,
        [captureId],
      );
      return rows[0] ?? null;
    },

    async listCaptures(userId, beforeSequence, limit) {
      const { rows } = await database.query<CaptureRecord>(
        `SELECT ${CAPTURE_COLUMNS} FROM captures
         WHERE user_id = $1 AND ($2::bigint IS NULL OR sequence < $2)
         ORDER BY captures.sequence DESC LIMIT $3`,
        [userId, beforeSequence, limit],
      );
      return rows;
    },

    async updateCaptureLabels(captureId, { labels, alternativeLabels }) {
      await database.query(
        'UPDATE captures SET labels = $2, alternative_labels = $3 WHERE id = $1',
        [captureId, labels, alternativeLabels],
      );
    },

    async deleteCapture(captureId) {
      await database.query('DELETE FROM captures WHERE id = $1', [captureId]);
    },

    async deleteExpiredCaptures(createdUntil) {
      await database.query('DELETE FROM captures WHERE created_at <= $1', [createdUntil]);
    },
  };
}
