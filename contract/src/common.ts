import { z } from 'zod';

import type { ErrorBody } from './errors';
import { PAGE_DEFAULT_SIZE, PAGE_MAX_SIZE } from './limits';

export const idSchema = z.guid().toLowerCase();

/** An ISO 8601 instant in UTC. */
export const timestampSchema = z.iso.datetime();

export const privacySchema = z.enum(['public', 'private']);
export type Privacy = z.infer<typeof privacySchema>;

export const idParamsSchema = z.object({ id: idSchema });
export const memberParamsSchema = z.object({ id: idSchema, userId: idSchema });

/** For `z.preprocess` on a query or form field, so that `?limit=` means the same as no `limit`. */
export function omitBlankValue(value: unknown): unknown {
  return typeof value === 'string' && value.trim() === '' ? undefined : value;
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(400).optional(),
  limit: z.preprocess(
    omitBlankValue,
    z.coerce.number().int().min(1).max(PAGE_MAX_SIZE).default(PAGE_DEFAULT_SIZE),
  ),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  /** Opaque. Null on the last page. */
  nextCursor: string | null;
}

/** The answer to an acknowledged socket event. */
export type Acknowledgement = { ok: true } | { ok: false; error: ErrorBody };
export type Acknowledge = (acknowledgement: Acknowledgement) => void;
