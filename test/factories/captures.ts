import type { Capture, Coordinates } from '@samesky/contract';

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
