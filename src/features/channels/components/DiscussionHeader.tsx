import type { Post } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../shared/components/IconButton';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useChannel } from '../hooks/useChannel';
import { PostOptionsSheet } from './PostOptionsSheet';

export function DiscussionHeader({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation('channels');
  const navigation = useAppNavigation();
  const { channelId } = post;
  const { data: channel } = useChannel(channelId);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const countText = t('post.commentCount', { count: post.commentCount });

  function openChannel(): void {
    const { name, params = {} } = navigation.getState().routes.at(-2) ?? {};
    const isChannelBelow =
      name === 'Channel' && 'channelId' in params && params.channelId === channelId;
    if (isChannelBelow) navigation.goBack();
    else navigation.navigate('Channel', { channelId });
  }

  return (
    <>
      <ScreenHeader
        title={t('discussion.title')}
        subtitle={channel ? `${channel.name} · ${countText}` : countText}
        onTitlePress={openChannel}
        actions={
          <IconButton
            icon="more-horiz"
            accessibilityLabel={t('post.options')}
            isDisabled={!channel}
            onPress={() => setAreOptionsOpen(true)}
          />
        }
      />
      {areOptionsOpen && channel && (
        <PostOptionsSheet channel={channel} post={post} onClose={() => setAreOptionsOpen(false)} />
      )}
    </>
  );
}
