const MAX_LINE_COUNT = 6;
/** Hiding fewer characters would save less space than "Read more" takes. */
const MIN_HIDDEN_LENGTH = 12;
const TRAILING_LINK_PATTERN = /https?:\/\/\S*$/i;
/** Bounded, so that text in a script without spaces is cut at the limit. */
const TRAILING_WORD_PATTERN = /\s+\S{0,24}$/;

/**
 * The start of `text`, about `maxLength` characters long, or null if all of it should be shown.
 * It never ends inside a link, which would then lead to a wrong address.
 */
export function getExcerpt(text: string, maxLength: number): string | null {
  const firstLines = text.split('\n', MAX_LINE_COUNT).join('\n');
  let excerpt = Array.from(firstLines).slice(0, maxLength).join('');

  const [restOfWord = ''] = text.slice(excerpt.length).split(/\s/, 1);
  if (TRAILING_LINK_PATTERN.test(excerpt)) excerpt += restOfWord;
  else if (restOfWord !== '') excerpt = excerpt.replace(TRAILING_WORD_PATTERN, '');

  return text.length - excerpt.length < MIN_HIDDEN_LENGTH
    ? null
    : excerpt.replace(/[\s.,;:]+$/, '');
}
