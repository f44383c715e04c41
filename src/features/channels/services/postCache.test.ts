import type { Post } from '@samesky/contract';
import { QueryClient } from '@tanstack/react-query';

import { cursorPagination } from '../../../shared/api/pagination';
import { queryKeys } from '../../../shared/api/queryKeys';
import { findChannelListItem } from './channelCache';
import { channelKeys } from './channelKeys';
import {
  applyDiscussionChange,
  applyNewPost,
  applyPostDeletion,
  applyPostEdit,
  findListedPost,
} from './postCache';

const channelId = 'channel';
const postsKey = channelKeys.posts(channelId);

function createPost(sequence: number, fields: Partial<Post> = {}): Post {
  return {
    id: `post-${sequence}`,
    channelId,
    sequence,
    clientPostId: `client-${sequence}`,
    discussionChatId: `chat-${sequence}`,
    text: 'Original',
    image: null,
    imageUrl: null,
    commentCount: 0,
    recentCommenters: [],
    discussionVersion: 0,
    unreadCommentCount: null,
    createdAt: '2027-01-01T10:00:00.000Z',
    editedAt: null,
    ...fields,
  };
}

function createPages(items: Post[]) {
  return { pages: [{ items, nextCursor: null }], pageParams: [undefined] };
}

function createCache(posts: Post[]) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(postsKey, createPages(posts));
  queryClient.setQueryData(queryKeys.channelList(), [
    { id: channelId, role: 'follower', unreadCount: 0, lastPost: null },
  ]);
  return queryClient;
}

it('lists posts once and by sequence, however they arrive', () => {
  const queryClient = createCache([]);

  for (const sequence of [2, 1, 2]) applyNewPost(queryClient, createPost(sequence));

  expect(queryClient.getQueryData(postsKey)).toEqual(createPages([createPost(2), createPost(1)]));
});

it('counts a repeated post as unread once', () => {
  const queryClient = createCache([]);

  applyNewPost(queryClient, createPost(1));
  applyNewPost(queryClient, createPost(1));

  expect(findChannelListItem(queryClient, channelId)?.unreadCount).toBe(1);
});

it("updates the channel list's preview when the latest post is edited", () => {
  const queryClient = createCache([]);
  applyNewPost(queryClient, createPost(1));

  applyPostEdit(
    queryClient,
    createPost(1, { text: 'Edited', editedAt: '2027-01-01T11:00:00.000Z' }),
  );

  expect(findChannelListItem(queryClient, channelId)?.lastPost?.text).toBe('Edited');
});

it('ignores an edit that is older than the cached one', () => {
  const post = createPost(1, { text: 'Second edit', editedAt: '2027-01-01T12:00:00.000Z' });
  const queryClient = createCache([post]);

  applyPostEdit(queryClient, { ...post, text: 'First edit', editedAt: '2027-01-01T11:00:00.000Z' });

  expect(findListedPost(queryClient, ({ id }) => id === post.id)?.text).toBe('Second edit');
});

it('ignores a comment count that is older than the cached one', () => {
  const post = createPost(1, { commentCount: 5, discussionVersion: 5 });
  const queryClient = createCache([post]);

  applyDiscussionChange(queryClient, {
    channelId,
    postId: post.id,
    commentCount: 4,
    discussionVersion: 4,
  });

  expect(findListedPost(queryClient, ({ id }) => id === post.id)?.commentCount).toBe(5);
});

it('removes a deleted post from a response that was already on its way', async () => {
  const post = createPost(1);
  const queryClient = createCache([post]);
  const staleFetch = queryClient.fetchInfiniteQuery({
    ...cursorPagination,
    queryKey: postsKey,
    queryFn: async () => ({ items: [post], nextCursor: null }),
  });

  applyPostDeletion(queryClient, { channelId, postId: post.id });
  await staleFetch;
  await new Promise(setImmediate);

  expect(queryClient.getQueryData(postsKey)).toEqual(createPages([]));
});
