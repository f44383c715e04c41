import { labelListSchema, labelSchema, multilineTextSchema, nameSchema } from './text';
import { normalizeLabel, TOPICS } from './topics/topics';

describe('labelSchema', () => {
  it.each([
    [' SUNSET ', 'sunset'],
    ['#sunset', 'sunset'],
    ['Sunsets', 'sunset'],
    ['Soccer', 'football match'],
    ['mountain', 'mountains'],
    ['ＳＵＮＳＥＴ', 'sunset'],
    ['Ame\u0301lie', 'amélie'],
    ['The   Matrix', 'the matrix'],
    ['Straße', 'strasse'],
    ['İstanbul', 'istanbul'],
    ['\u200ESunset\u200B', 'sunset'],
    ['Schindler’s List', "schindler's list"],
  ])('normalizes %j to %j', (input, expected) => {
    expect(labelSchema.parse(input)).toBe(expected);
  });

  it('rejects a label that is empty after normalization', () => {
    expect(labelSchema.safeParse(' # ').success).toBe(false);
  });
});

it('leaves every catalog label unchanged', () => {
  const labels = TOPICS.map(topic => topic.label);
  expect(labels.map(normalizeLabel)).toEqual(labels);
});

it('removes labels that normalize to the same topic', () => {
  expect(labelListSchema.parse(['Soccer', 'football', 'sea'])).toEqual(['football match', 'sea']);
});

it('counts an emoji as one character of a name', () => {
  expect(nameSchema.safeParse('🌅'.repeat(80)).success).toBe(true);
});

it('rejects a name without a visible character', () => {
  expect(nameSchema.safeParse('\u200B \u200E\u3164').success).toBe(false);
});

it('keeps the joiners inside an emoji', () => {
  expect(nameSchema.parse('👩\u200D🚀')).toBe('👩\u200D🚀');
});

it('converts Windows line breaks', () => {
  expect(multilineTextSchema.parse('one\r\n\r\ntwo\r\n')).toBe('one\n\ntwo');
});

it.each([
  ['a NUL byte', 'a\0b'],
  ['a lone surrogate', 'a\ud83cb'],
])('rejects text with %s', (_description, text) => {
  expect(multilineTextSchema.safeParse(text).success).toBe(false);
});
