import { multilineTextSchema, type Post, type UploadedImage } from '@samesky/contract';

/** `key` names a file that the image adapter has stored on the device. */
export type DraftImage = { kind: 'local'; key: string } | ({ kind: 'uploaded' } & UploadedImage);

export interface PostDraft {
  /** Kept across retries and restarts, so that the server can recognize a repeat. */
  clientPostId: string;
  text: string;
  image: DraftImage | null;
}

export function getDraftStorageKey(channelId: string, postId?: string): string {
  return `postDraft:${channelId}:${postId ?? 'new'}`;
}

/** An empty draft, or one that holds the current content of `post`. */
export function createDraft(clientPostId: string, post?: Post): PostDraft {
  return {
    clientPostId,
    text: post?.text ?? '',
    image: post?.image ? { kind: 'uploaded', ...post.image } : null,
  };
}

/** The text as the server stores it. Invalid text is kept, for the server to refuse. */
export function getDraftText(draft: PostDraft): string {
  return multilineTextSchema.safeParse(draft.text).data ?? draft.text;
}

/**
 * A stored draft can belong to a post whose publication succeeded without the app learning of it.
 * Only text that was changed afterwards is then kept, as the start of a different post.
 */
export function restoreDraft(
  draft: PostDraft,
  publishedPost: Pick<Post, 'text'> | undefined,
  newClientPostId: string,
): PostDraft {
  if (!publishedPost) return draft;
  if (publishedPost.text === getDraftText(draft)) return createDraft(newClientPostId);
  return { ...draft, clientPostId: newClientPostId };
}
