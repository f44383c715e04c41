import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
  type EnglishProfaneWord,
  type MatchPayload,
} from 'obscenity';

import { AppError } from '../../appError';

/** These also occur inside ordinary words ("cockpit", "Georgy"), so only a whole word counts. */
const WHOLE_WORD_TERMS = new Set([
  ...['anal', 'anus', 'arse', 'ass', 'boob', 'chink', 'cock', 'cuck', 'cum', 'dick'],
  ...['dyke', 'fag', 'incest', 'kike', 'negro', 'orgy', 'penis', 'piss', 'pussy'],
  ...['rape', 'retard', 'semen', 'shit', 'slut', 'tit', 'turd', 'twat', 'wank'],
]);

/** The abusive derivatives of those terms, in the pattern syntax of `obscenity`. */
const DERIVATIVE_PATTERNS = [
  ...['arsehole', 'asshole', 'dumbass', 'bigdick', 'dickhead', 'mydick', 'cocksuck', 'cumshot'],
  ...['faggot', 'retarded', 'bullshit', 'shithead', 'shithole', '|shity', '|sluty', '|wanker'],
];

/** Ordinary names and words that would still match. */
const ALLOWED_EXPRESSIONS = [
  'moby.dick',
  'k\\.? dick',
  'dick (van dyke|tracy)',
  'sex (pistols|education|and the city)',
  '(blue|coal|crested|tailed) tits?',
  'great tit',
  'pussy (riot|willow)',
  'cum laude',
  '(r[ií]o|cerro) negro',
  "(offa|devil)['’]?s dyke",
  'lee hooker',
  'fuku\\w+',
  'traffick\\w+',
  'feckless',
  'annals',
  'bich',
  // Football clubs ("FK Partizan"), and a Chinese name.
  'f[ku]',
  // A number is not leetspeak.
  '\\d+',
];
const ALLOWED_PATTERN = new RegExp(`\\b(${ALLOWED_EXPRESSIONS.join('|')})\\b`, 'gi');

const dataset = new DataSet<{ originalWord: EnglishProfaneWord }>().addAll(englishDataset);
for (const pattern of DERIVATIVE_PATTERNS) {
  dataset.addPhrase(phrase => phrase.addPattern(parseRawPattern(pattern)));
}
const matcher = new RegExpMatcher({ ...dataset.build(), ...englishRecommendedTransformers });

/** A plural counts as the word itself. `endIndex` is inclusive. */
function isWholeWord(text: string, { startIndex, endIndex }: MatchPayload): boolean {
  const startsWord = !/\p{Letter}$/u.test(text.slice(0, startIndex));
  const endsWord = /^(e?s)?(?!\p{Letter})/iu.test(text.slice(endIndex + 1));
  return startsWord && endsWord;
}

export function isAbusiveText(input: string): boolean {
  const text = input.replaceAll('_', ' ').replace(ALLOWED_PATTERN, ' ');
  return matcher.getAllMatches(text).some(match => {
    const term = dataset.getPayloadWithPhraseMetadata(match).phraseMetadata?.originalWord;
    return term && WHOLE_WORD_TERMS.has(term) ? isWholeWord(text, match) : true;
  });
}

/** `field` names the request field, so that the app can show the refusal beside it. */
export function assertNotAbusive(field: string, text: string): void {
  if (!isAbusiveText(text)) return;
  const message = `${field} contains an abusive word`;
  throw new AppError('ABUSIVE_TEXT', message, { details: [{ field, message }] });
}
