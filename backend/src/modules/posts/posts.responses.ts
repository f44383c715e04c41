import type { DiscussionSummary, Post, PostContent } from '@samesky/contract';

import { toPublicUser } from '../accounts/accounts.responses';
import { toUploadedImage } from '../images/images.responses';
import type { PostView } from './posts.repository';

export function toPostContent(post: PostView): PostContent {
  const image = post.image && toUploadedImage(post.image);
  return {
    id: post.id,
    channelId: post.channelId,
    text: post.text,
    imageUrl: image?.url ?? null,
    image,
    editedAt: post.editedAt?.toISOString() ?? null,
  };
}

export function toDiscussionSummary(post: PostView): DiscussionSummary {
  const addedCount = post.lastCommentSequence;
  const deletedCount = addedCount - post.commentCount;
  return {
    commentCount: post.commentCount,
    recentCommenters: post.recentCommenters.map(toPublicUser),
    discussionVersion: addedCount + deletedCount,
  };
}

export function toPost(post: PostView): Post {
  return {
    ...toPostContent(post),
    ...toDiscussionSummary(post),
    sequence: post.sequence,
    clientPostId: post.clientPostId,
    discussionChatId: post.discussionChatId,
    unreadCommentCount: post.unreadCommentCount,
    createdAt: post.createdAt.toISOString(),
  };
}
