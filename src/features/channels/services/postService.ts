import type { Page, Post, UpdatePostRequest } from '@samesky/contract';
import type { AxiosInstance } from 'axios';

const POST_PAGE_SIZE = 20;

export async function fetchPosts(
  http: AxiosInstance,
  channelId: string,
  cursor?: string,
): Promise<Page<Post>> {
  const params = { cursor, limit: POST_PAGE_SIZE };
  return (await http.get<Page<Post>>(`/channels/${channelId}/posts`, { params })).data;
}

export async function fetchPost(http: AxiosInstance, postId: string): Promise<Post> {
  return (await http.get<Post>(`/posts/${postId}`)).data;
}

export async function updatePost(
  http: AxiosInstance,
  postId: string,
  request: UpdatePostRequest,
): Promise<Post> {
  return (await http.patch<Post>(`/posts/${postId}`, request)).data;
}

/** Safe to repeat with the same `clientPostId`: one post results, with the latest content. */
export async function publishPost(
  http: AxiosInstance,
  channelId: string,
  request: { clientPostId: string; text: string; imageId: string | null },
): Promise<Post> {
  const { text, imageId } = request;
  const { data: post } = await http.post<Post>(`/channels/${channelId}/posts`, request);
  const isCurrent = post.text === text && (post.image?.id ?? null) === imageId;
  // The content differs if an earlier attempt's response was lost and the draft has since changed.
  return isCurrent ? post : updatePost(http, post.id, { text, imageId });
}

export async function setPostPinned(
  http: AxiosInstance,
  postId: string,
  isPinned: boolean,
): Promise<void> {
  await http.request({ method: isPinned ? 'PUT' : 'DELETE', url: `/posts/${postId}/pin` });
}

export async function deletePost(http: AxiosInstance, postId: string): Promise<void> {
  await http.delete(`/posts/${postId}`);
}
