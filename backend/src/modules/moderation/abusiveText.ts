import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

import { AppError } from '../../appError';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

export function isAbusiveText(text: string): boolean {
  return matcher.hasMatch(text.replaceAll('_', ' '));
}

/** `field` names the request field, so that the app can show the refusal beside it. */
export function assertNotAbusive(field: string, text: string): void {
  if (!isAbusiveText(text)) return;
  const message = `${field} contains an abusive word`;
  throw new AppError('ABUSIVE_TEXT', message, { details: [{ field, message }] });
}
