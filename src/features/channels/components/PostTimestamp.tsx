import type { Post } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../shared/components/Text';
import { usePostAge } from '../hooks/usePostAge';

/** The post's age and its "edited" mark, for the parent to lay out. */
export function PostTimestamp({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation('channels');
  const age = usePostAge(post.createdAt);
  return (
    <>
      <Text variant="meta" tone="muted" className="shrink-0">
        {age}
      </Text>
      {post.editedAt !== null && (
        <Text variant="caption" tone="muted" className="shrink-0">
          {t('post.edited')}
        </Text>
      )}
    </>
  );
}
