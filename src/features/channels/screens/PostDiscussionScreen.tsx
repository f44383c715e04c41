import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getShownData, QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ConversationSkeleton } from '../../messages';
import { Discussion } from '../components/Discussion';
import { DiscussionHeader } from '../components/DiscussionHeader';
import { usePost } from '../hooks/usePosts';

export function PostDiscussionScreen({ route }: ScreenProps<'PostDiscussion'>): ReactElement {
  const { t } = useTranslation('channels');
  const postQuery = usePost(route.params.postId);
  const shownPost = getShownData(postQuery);

  return (
    <Screen>
      {shownPost ? (
        <DiscussionHeader post={shownPost} />
      ) : (
        <ScreenHeader title={t('discussion.title')} />
      )}
      <QueryView query={postQuery} skeleton={<ConversationSkeleton />}>
        {post => <Discussion post={post} />}
      </QueryView>
    </Screen>
  );
}
