import type { Channel, Post } from '@samesky/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useQueryClient, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { loadNextPage } from '../../../shared/api/pagination';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { NextPageStatus } from '../../../shared/components/PagedList';
import { QueryView } from '../../../shared/components/QueryView';
import { usePullToRefresh } from '../../../shared/hooks/usePullToRefresh';
import { useBottomInset } from '../../../shared/navigation/insets';
import { SCREEN_MARGIN } from '../../../shared/theme/tokens';
import { useFeedPosition } from '../hooks/useFeedPosition';
import { useMarkChannelRead } from '../hooks/useMarkChannelRead';
import { invalidateChannel } from '../services/channelCache';
import { ChannelHeader } from './ChannelHeader';
import { PostSkeleton } from './ChannelSkeletons';
import { ChannelTopBar } from './ChannelTopBar';
import { PostCard } from './PostCard';
import { PostOptionsSheet } from './PostOptionsSheet';

interface ChannelFeedProps {
  channel: Channel;
  postsQuery: UseInfiniteQueryResult<Post[]>;
}

/** A channel with its posts. Unlike in a `PagedList`, the header shows while posts load. */
export function ChannelFeed({ channel, postsQuery }: ChannelFeedProps): ReactElement {
  const { t } = useTranslation('channels');
  const queryClient = useQueryClient();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<Post>>(null);
  const refreshControl = usePullToRefresh(() => invalidateChannel(queryClient, channel.id));
  const { isScrolled, shownPosts, withheldPostCount, handleScroll } = useFeedPosition(
    postsQuery.data,
  );
  useMarkChannelRead(channel.id, shownPosts[0]?.sequence);
  const [selectedPostId, setSelectedPostId] = useState<string | null>(null);
  const selectedPost = shownPosts.find(post => post.id === selectedPostId);

  const emptyMessage =
    channel.role === 'owner'
      ? t('channel.emptyOwnerMessage')
      : t('channel.emptyMessage', { username: channel.owner.username });

  function scrollToTop(): void {
    listRef.current?.scrollToTop({ animated: true });
  }

  return (
    <>
      <ChannelTopBar channel={channel} showsName={isScrolled} onNamePress={scrollToTop} />
      <View className="flex-1">
        <FlashList
          ref={listRef}
          testID="postList"
          data={shownPosts}
          keyExtractor={post => post.id}
          getItemType={post => (post.image ? 'image' : 'text')}
          renderItem={({ item }) => <PostCard post={item} onOpenOptions={setSelectedPostId} />}
          onScroll={handleScroll}
          onEndReached={() => loadNextPage(postsQuery)}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomInset }}
          ListHeaderComponent={<ChannelHeader channel={channel} />}
          ListEmptyComponent={
            <QueryView query={postsQuery} skeleton={<PostSkeleton />}>
              {() => (
                <EmptyState
                  icon="campaign"
                  title={t('channel.emptyTitle')}
                  message={emptyMessage}
                />
              )}
            </QueryView>
          }
          ListFooterComponent={<NextPageStatus query={postsQuery} />}
        />
        {withheldPostCount > 0 && (
          <View pointerEvents="box-none" className="absolute inset-x-0 top-1 items-center">
            <Button
              label={t('channel.newPostCount', { count: withheldPostCount })}
              icon="arrow-upward"
              size="small"
              onPress={scrollToTop}
            />
          </View>
        )}
      </View>
      {selectedPost && (
        <PostOptionsSheet
          channel={channel}
          post={selectedPost}
          onClose={() => setSelectedPostId(null)}
        />
      )}
    </>
  );
}
