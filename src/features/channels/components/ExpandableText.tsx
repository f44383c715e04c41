import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../shared/components/Text';
import { LinkedText } from '../../messages';
import { getExcerpt } from '../services/excerpt';

interface ExpandableTextProps {
  text: string;
  excerptLength: number;
}

/** Text with tappable links. A long text starts as an excerpt that ends in "Read more". */
export function ExpandableText({ text, excerptLength }: ExpandableTextProps): ReactElement {
  const { t } = useTranslation('channels');
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [text]);
  const excerpt = isExpanded ? null : getExcerpt(text, excerptLength);
  if (excerpt === null) return <LinkedText text={text} />;

  return (
    <LinkedText
      text={excerpt}
      suffix={
        <>
          {'… '}
          <Text
            role="button"
            variant="bodyStrong"
            tone="primary"
            onPress={() => setIsExpanded(true)}
          >
            {t('post.readMore')}
          </Text>
        </>
      }
    />
  );
}
