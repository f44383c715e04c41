import type { Post } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryView } from '../../../shared/components/QueryView';
import { ConversationView, useChat } from '../../messages';
import { useChannel } from '../hooks/useChannel';
import { useChannelSubscription } from '../hooks/useChannelSubscription';
import { useDiscussionClosure } from '../hooks/useDiscussionClosure';
import { useFollowChannel } from '../hooks/useFollowMutations';
import { DiscussedPost } from './DiscussedPost';

/** A post above its live comments. */
export function Discussion({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation('channels');
  const { channelId } = post;
  const { data: channel } = useChannel(channelId);
  const chatQuery = useChat(post.discussionChatId);
  const follow = useFollowChannel();
  useChannelSubscription(channelId);
  useDiscussionClosure(post);

  return (
    <>
      <DiscussedPost post={post} author={channel?.owner} />
      <QueryView query={chatQuery}>
        {chat => (
          <ConversationView
            chat={chat}
            placeholder={t('discussion.placeholder')}
            emptyState={
              <EmptyState
                icon="forum"
                title={t('discussion.emptyTitle')}
                message={t('discussion.emptyMessage')}
              />
            }
            guestBar={
              <Button
                label={t('discussion.followPrompt')}
                isLoading={follow.isPending}
                onPress={() => follow.mutate({ channelId })}
                className="mx-3.5 mt-3"
              />
            }
          />
        )}
      </QueryView>
    </>
  );
}
