import { countCharacters } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from './Text';

const VISIBLE_FROM_FRACTION = 0.9;

/** Appears near `limit`. Inputs set no `maxLength`, which would silently cut pasted text. */
export function CharacterCounter({
  text,
  limit,
}: {
  text: string;
  limit: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const characterCount = countCharacters(text.trim());
  if (characterCount < limit * VISIBLE_FROM_FRACTION) return null;
  return (
    <Text variant="meta" tone={characterCount > limit ? 'danger' : 'muted'}>
      {t('form.characterCount', { characterCount, limit })}
    </Text>
  );
}
