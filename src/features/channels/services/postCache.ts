import type { Channel, DiscussionEvent, Page, Post, PostContent } from '@samesky/contract';
import type { InfiniteData, QueryClient, QueryFilters } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit/array';

import { updateLiveQuery } from '../../../shared/api/liveQueries';
import { flattenPages } from '../../../shared/api/pagination';
import { queryKeys } from '../../../shared/api/queryKeys';
import { addPostToChannelList, findChannelListItem, updatePostInChannelList } from './channelCache';
import { channelKeys } from './channelKeys';

// A change arrives twice, in either order: in a response and in an event. Each function here gives
// the same result when it is repeated.

type PostPages = InfiniteData<Page<Post>>;

interface PostIds {
  channelId: string;
  postId: string;
}

const POST_LIST_FILTERS: QueryFilters = {
  predicate: ({ queryKey }) => queryKey[0] === 'channel' && queryKey[2] === 'posts',
};

function mapPages(
  data: PostPages,
  mapItems: (posts: Post[], pageIndex: number) => Post[],
): PostPages {
  return {
    ...data,
    pages: data.pages.map((page, index) => ({ ...page, items: mapItems(page.items, index) })),
  };
}

function updateCachedPost(
  queryClient: QueryClient,
  { channelId, postId }: PostIds,
  update: (post: Post) => Post,
): void {
  updateLiveQuery(queryClient, channelKeys.post(postId), update);
  updateLiveQuery<PostPages>(queryClient, channelKeys.posts(channelId), data =>
    mapPages(data, posts => posts.map(post => (post.id === postId ? update(post) : post))),
  );
}

/** Searches the loaded pages of every channel. */
export function findListedPost(
  queryClient: QueryClient,
  isMatch: (post: Post) => boolean,
): Post | undefined {
  return queryClient
    .getQueriesData<PostPages>(POST_LIST_FILTERS)
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(isMatch);
}

export function invalidatePostLists(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries(POST_LIST_FILTERS);
}

export function applyNewPost(queryClient: QueryClient, post: Post): void {
  updateLiveQuery<PostPages>(queryClient, channelKeys.posts(post.channelId), data => {
    if (flattenPages(data).some(({ id }) => id === post.id)) return data;
    return mapPages(data, (posts, pageIndex) =>
      pageIndex === 0 ? orderBy([post, ...posts], ['sequence'], ['desc']) : posts,
    );
  });
  addPostToChannelList(queryClient, post);
}

export function applyPostEdit(queryClient: QueryClient, content: PostContent): void {
  const { id: postId, channelId, text, image, imageUrl, editedAt } = content;
  updateCachedPost(queryClient, { channelId, postId }, post =>
    (editedAt ?? '') < (post.editedAt ?? '') ? post : { ...post, text, image, imageUrl, editedAt },
  );
  updatePostInChannelList(queryClient, content);
}

export function applyPostDeletion(queryClient: QueryClient, { channelId, postId }: PostIds): void {
  updateLiveQuery<PostPages>(queryClient, channelKeys.posts(channelId), data =>
    mapPages(data, posts => posts.filter(post => post.id !== postId)),
  );
  updateLiveQuery<Channel>(queryClient, queryKeys.channel(channelId), channel =>
    channel.pinnedPostId === postId ? { ...channel, pinnedPostId: null } : channel,
  );
  void queryClient.resetQueries({ queryKey: channelKeys.post(postId) });

  const listItem = findChannelListItem(queryClient, channelId);
  if (listItem && (listItem.unreadCount > 0 || listItem.lastPost?.id === postId)) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.channelList() });
  }
}

/** An event has no `unreadCommentCount`, because that differs from reader to reader. */
export function applyDiscussionChange(
  queryClient: QueryClient,
  { channelId, postId, ...discussion }: DiscussionEvent & Partial<Pick<Post, 'unreadCommentCount'>>,
): void {
  updateCachedPost(queryClient, { channelId, postId }, post =>
    discussion.discussionVersion < post.discussionVersion ? post : { ...post, ...discussion },
  );
}
