const FIRST_LETTER_PATTERN = /\p{Letter}/u;
/** Hebrew, Arabic, Syriac, Thaana, N'Ko and their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

const PICTOGRAPH_PATTERN =
  /\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier})?|\p{Regional_Indicator}{2}/gu;
const ZERO_WIDTH_JOINER = '\u200D';
const LARGE_EMOJI_MAX_COUNT = 3;

/** The first letter decides, as in the Unicode bidirectional algorithm. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(FIRST_LETTER_PATTERN.exec(text)?.[0] ?? '');
}

/** True for one to three emoji and nothing else. Joined pictographs count as one emoji. */
export function isShortEmojiText(text: string): boolean {
  const remainder = Array.from(text.replace(PICTOGRAPH_PATTERN, ''));
  if (remainder.some(character => character !== ZERO_WIDTH_JOINER)) return false;
  const emojiCount = (text.match(PICTOGRAPH_PATTERN)?.length ?? 0) - remainder.length;
  return emojiCount > 0 && emojiCount <= LARGE_EMOJI_MAX_COUNT;
}
