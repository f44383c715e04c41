import { isRightToLeft, isShortEmojiText } from './textShape';

it.each(['مرحبا', 'שלום', '😍 12 مرحبا hello'])('treats "%s" as right-to-left', text => {
  expect(isRightToLeft(text)).toBe(true);
});

it.each(['hello مرحبا', '夕焼け', '18:41', ''])('treats "%s" as left-to-right', text => {
  expect(isRightToLeft(text)).toBe(false);
});

it.each(['😍', '❤️', '👍🏽', '🇵🇹', '👨‍👩‍👧‍👦', '🔥🔥🔥'])('enlarges "%s"', text => {
  expect(isShortEmojiText(text)).toBe(true);
});

it.each(['🔥🔥🔥🔥', 'wow 😍', '1', ''])('does not enlarge "%s"', text => {
  expect(isShortEmojiText(text)).toBe(false);
});
