/** The users who write the seeded messages and posts. */
export const AUTHOR_USERNAMES = [
  'sam',
  'mira',
  'ines',
  'tomas_k',
  'ana_b',
  'jun',
  'leo',
  'priya',
  'noor',
  'oskar',
];

const FIRST_NAMES = [
  'ada',
  'bruno',
  'carla',
  'dev',
  'elif',
  'femi',
  'gil',
  'hana',
  'ivo',
  'joana',
  'kai',
  'lena',
  'marco',
  'nia',
  'omar',
  'rita',
];
const SUFFIXES = ['_m', '_walks', '92', '_r', '_outside', '_s', '07', '_here'];

/** The users who only join, follow and react. */
export const READER_USERNAMES = SUFFIXES.flatMap((_suffix, round) =>
  FIRST_NAMES.map((name, index) => name + SUFFIXES[(round + index) % SUFFIXES.length]),
);
