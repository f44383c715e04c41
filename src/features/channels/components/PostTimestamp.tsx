import type { Post } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../shared/components/Text';
import { usePostAge } from '../hooks/usePostAge';

export function PostTimestamp({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation('channels');
  const age = usePostAge(post.createdAt);
  return (
    <Text variant="meta" tone="muted">
      {post.editedAt ? t('post.edited', { age }) : age}
    </Text>
  );
}
