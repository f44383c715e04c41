import { timestampSchema, type Page } from '@samesky/contract';
import { z, type ZodType } from 'zod';

import { AppError } from './appError';

/** A time in a position. It has milliseconds, so its column must be a `timestamptz(3)`. */
export const cursorTimeSchema = timestampSchema.pipe(z.coerce.date());

/** Returns the position that `cursor` encodes, or null for the first page. */
export function decodeCursor<Position>(
  cursor: string | undefined,
  positionSchema: ZodType<Position>,
): Position | null {
  if (!cursor) return null;
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new AppError('INVALID_INPUT', 'cursor is not a nextCursor value of this route');
  }
}

/** `items` holds up to `limit + 1` entries; an extra entry proves that a next page exists. */
export function createPage<Item>(
  items: Item[],
  limit: number,
  getPosition: (lastItem: Item) => unknown,
): Page<Item> {
  const lastItem = items[limit - 1];
  if (items.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return {
    items: items.slice(0, limit),
    nextCursor: Buffer.from(JSON.stringify(getPosition(lastItem))).toString('base64url'),
  };
}
