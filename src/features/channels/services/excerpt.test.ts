import { getExcerpt } from './excerpt';

const ENDING = ' and then a long ending follows';

it('returns null for a text within the limit', () => {
  expect(getExcerpt('The fog lifts', 20)).toBeNull();
});

it('returns null if only a few characters would be hidden', () => {
  expect(getExcerpt('The fog lifts at seven', 20)).toBeNull();
});

it('ends at a whole word, without its punctuation', () => {
  expect(getExcerpt(`The fog lifts, eventually${ENDING}`, 20)).toBe('The fog lifts');
});

it('keeps a link whole', () => {
  expect(getExcerpt(`See https://example.com/viewpoints${ENDING}`, 20)).toBe(
    'See https://example.com/viewpoints',
  );
});

it('cuts text without spaces at a code point', () => {
  expect(getExcerpt('🌅'.repeat(50), 5)).toBe('🌅'.repeat(5));
});

it('limits the number of lines', () => {
  expect(getExcerpt(`1\n2\n3\n4\n5\n6\n7${ENDING}`, 200)).toBe('1\n2\n3\n4\n5\n6');
});
