import { z } from 'zod';

import {
  LABEL_MAX_COUNT,
  LABEL_MAX_LENGTH,
  NAME_MAX_LENGTH,
  SEARCH_QUERY_MAX_LENGTH,
} from './limits';
import { normalizeLabel } from './topics/topics';

/** With the `u` flag, this range matches only surrogates that are not part of a pair. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

/** Whitespace, zero-width characters, direction marks and the Hangul filler. */
const INVISIBLE_TEXT_PATTERN = /^[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\u3164]+$/;

/** Counts Unicode code points, as zod and PostgreSQL do. `String.length` counts most emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Cuts between code points, so that the result holds no lone surrogate. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text);
}

/** The base of every free-text input. Text without a visible character counts as empty. */
export const storableTextSchema = z
  .string()
  .refine(isStorableText, 'Text must not contain NUL bytes or lone surrogates')
  .overwrite(text => text.replace(INVISIBLE_TEXT_PATTERN, ''));

/** Trimmed text that keeps its line breaks. */
export const multilineTextSchema = storableTextSchema
  .overwrite(text => text.replace(/\r\n?/g, '\n'))
  .trim();

/** Trimmed text in which each run of whitespace becomes one space. */
export const singleLineTextSchema = storableTextSchema
  .overwrite(text => text.replace(/\s+/g, ' '))
  .trim();

/** The name of a chat or channel. */
export const nameSchema = singleLineTextSchema.normalize('NFC').min(1).max(NAME_MAX_LENGTH);

export const searchQuerySchema = singleLineTextSchema.normalize('NFC').max(SEARCH_QUERY_MAX_LENGTH);

export const labelSchema = storableTextSchema
  .overwrite(normalizeLabel)
  .min(1)
  .max(LABEL_MAX_LENGTH);

export const labelListSchema = z
  .array(labelSchema)
  .overwrite(labels => [...new Set(labels)])
  .max(LABEL_MAX_COUNT);
