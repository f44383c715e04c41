import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useStoredValue } from '../../../shared/hooks/useStoredValue';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { OwnedChannelView } from '../components/OwnedChannelView';
import { PostForm } from '../components/PostForm';
import { useChannel } from '../hooks/useChannel';
import { usePost } from '../hooks/usePosts';
import { getDraftStorageKey } from '../services/postDraft';

function ExistingPostForm({
  channelId,
  postId,
}: {
  channelId: string;
  postId: string;
}): ReactElement {
  const postQuery = usePost(postId);
  return (
    <QueryView query={postQuery}>
      {post => <PostForm channelId={channelId} post={post} />}
    </QueryView>
  );
}

export function PostEditorScreen({ route }: ScreenProps<'PostEditor'>): ReactElement {
  const { channelId, postId } = route.params;
  const { t } = useTranslation('channels');
  const channelName = useChannel(channelId).data?.name;
  const { value: storedDraft } = useStoredValue(getDraftStorageKey(channelId, postId));

  return (
    <Screen>
      <ScreenHeader
        title={t(postId ? 'post.edit' : 'channel.newPost')}
        subtitle={
          storedDraft && channelName ? t('postEditor.draftSaved', { channelName }) : channelName
        }
      />
      {storedDraft !== undefined && (
        <OwnedChannelView channelId={channelId}>
          {() =>
            postId ? (
              <ExistingPostForm channelId={channelId} postId={postId} />
            ) : (
              <PostForm channelId={channelId} />
            )
          }
        </OwnedChannelView>
      )}
    </Screen>
  );
}
