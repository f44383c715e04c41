import type { Capture, Coordinates } from '@samesky/contract';

import type { TextRow } from '../../backend/src/labeler/photoReading';
import { createTestJpeg } from './images';
import type { TestUser } from './users';

/** The capture's labels come from `backend.labeler.reading`. */
export async function createTestCapture(
  user: TestUser,
  coordinates?: Coordinates,
): Promise<Capture> {
  const file = await createTestJpeg();
  return (await user.postImage('/captures', file, { ...coordinates }).expect(201)).body;
}

/** A clearly legible row of a title, unless `fields` says otherwise. */
export function createTextRow(text: string, fields: Partial<TextRow> = {}): TextRow {
  return { text, relativeSize: 1, confidence: 1, isTitle: true, ...fields };
}
