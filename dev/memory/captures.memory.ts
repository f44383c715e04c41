import type { CaptureRepository } from '../../backend/src/modules/captures/captures.repository';
import { copyRow, type MemoryTables } from './memoryTables';

export function createMemoryCaptureRepository(tables: MemoryTables): CaptureRepository {
  return {
    async insertCapture(capture) {
      const lastSequence = tables.captures.at(-1)?.sequence ?? 0;
      tables.captures.push({ ...capture, sequence: lastSequence + 1 });
    },

    findCapture: async captureId => copyRow(tables.captures.find(({ id }) => id === captureId)),

    listCaptures: async (userId, beforeSequence, limit) =>
      tables.captures
        .filter(capture => capture.userId === userId)
        .filter(capture => beforeSequence === null || capture.sequence < beforeSequence)
        .reverse()
        .slice(0, limit)
        .map(capture => ({ ...capture })),

    async updateCaptureLabels(captureId, labels) {
      const capture = tables.captures.find(({ id }) => id === captureId);
      if (capture) Object.assign(capture, labels);
    },

    async deleteCapture(captureId) {
      tables.captures = tables.captures.filter(({ id }) => id !== captureId);
    },

    async deleteExpiredCaptures(createdUntil) {
      tables.captures = tables.captures.filter(({ createdAt }) => createdAt > createdUntil);
    },
  };
}
