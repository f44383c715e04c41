import { splitLinks } from './splitLinks';

it('leaves the punctuation around a link as text', () => {
  expect(splitLinks('See (https://example.com/tides).')).toEqual([
    { text: 'See (' },
    { text: 'https://example.com/tides', url: 'https://example.com/tides' },
    { text: ').' },
  ]);
});

it('opens a bare domain with https', () => {
  expect(splitLinks('example.com')).toEqual([{ text: 'example.com', url: 'https://example.com' }]);
});

it('lowercases a capitalized scheme', () => {
  expect(splitLinks('Https://example.com/Tides')[0]?.url).toBe('https://example.com/Tides');
});

it.each(['javascript:alert(1)', 'file:///notes.txt', 'ftp://example.com', 'mira@example.com'])(
  'leaves "%s" as text',
  text => {
    expect(splitLinks(text)).toEqual([{ text }]);
  },
);
