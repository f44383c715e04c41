import { cloneDeep, isPlainObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';

/** A longer search: `FUZZ_SEED=7 FUZZ_RUNS=1000 npx jest fuzz --testTimeout 600000`. */
export function getRunParameters(defaultRunCount: number) {
  return {
    seed: Number(process.env.FUZZ_SEED ?? 1),
    numRuns: Number(process.env.FUZZ_RUNS ?? defaultRunCount),
  };
}

/** No JSON field accepts these. */
export const MALFORMED_VALUES = [
  'a\0b',
  'a\ud800b',
  { toString: 1 },
  [[7]],
  1e308,
  'x'.repeat(6000),
];

const SYNTAX_TEXTS = [
  '',
  ' ',
  '%',
  '\\',
  "'",
  '"',
  '{',
  '$1',
  '..',
  'a:* & !(',
  '#',
  '\n',
  '\u200b',
  '__proto__',
  'constructor',
];
const NUMERIC_TEXTS = ['NaN', 'Infinity', '1e-320', '-0', '0x10', '90', '-180', '2147483648'];
const EXTREME_TIMESTAMPS = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999999Z'];
const EXTREME_NUMBERS = [
  0,
  -1,
  0.5,
  90,
  -180,
  1e-320,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31),
  Number.MAX_SAFE_INTEGER,
];
/** Case folding, normalization or encoding changes the length of these characters. */
const EXPANDING_CHARACTERS = ['ß', 'İ', 'ﷺ', '\u0958', '😀', '\u0301', '\u0001', 'a '];
const LENGTH_LIMITS = [20, 80, 100, 200, 500, 1000, 2000, 5000];

function createValueArbitrary(realIds: unknown[]) {
  return fc.oneof(
    fc.constantFrom<unknown>(...MALFORMED_VALUES, 'x'.repeat(200_000), null, undefined, true),
    fc.constantFrom(...SYNTAX_TEXTS),
    fc.constantFrom<unknown>(...NUMERIC_TEXTS, ...EXTREME_TIMESTAMPS, ...EXTREME_NUMBERS),
    fc
      .tuple(fc.constantFrom(...EXPANDING_CHARACTERS), fc.constantFrom(...LENGTH_LIMITS))
      .map(([character, length]) => character.repeat(length)),
    fc.constantFrom(...realIds),
    fc.uuid(),
    fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
    fc.jsonValue({ maxDepth: 2 }),
  );
}

/** The path of every property and array element below `value`, at any depth. */
export function listPaths(value: unknown): string[][] {
  if (!isPlainObject(value) && !Array.isArray(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map(path => [key, ...path]),
  ]);
}

export function replaceValue<Input extends object>(
  input: Input,
  path: string[],
  value: unknown,
): Input {
  return set(cloneDeep(input), path, value);
}

/** Copies of a valid `input` that differ from it at one of `paths`. */
export function createMutationArbitrary<Input extends object>(
  input: Input,
  paths: string[][],
  realIds: unknown[],
) {
  return fc
    .noBias(fc.tuple(fc.constantFrom(...paths), createValueArbitrary(realIds)))
    .map(([path, value]) => replaceValue(input, path, value));
}
