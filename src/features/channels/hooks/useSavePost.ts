import type { Post } from '@samesky/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useAdapters } from '../../../platform/AdaptersContext';
import { ApiError } from '../../../shared/api/apiError';
import { uploadImage } from '../../../shared/api/imageUpload';
import { useHttp } from '../../../shared/session/AccountContext';
import { applyNewPost, applyPostEdit } from '../services/postCache';
import { getDraftText, type DraftImage, type PostDraft } from '../services/postDraft';
import { publishPost, updatePost } from '../services/postService';

interface SavePostOptions {
  channelId: string;
  /** The post to edit. Without it, a new post is published. */
  postId?: string;
  /** These run even if the user has left the editor in the meantime. */
  onSaved(): void;
  onError(error: Error): void;
}

interface PostSaving {
  savePost(draft: PostDraft): void;
  isPending: boolean;
  error: Error | null;
  /** From 0 to 1 while the image uploads, otherwise null. */
  uploadFraction: number | null;
}

export function useSavePost({ channelId, postId, onSaved, onError }: SavePostOptions): PostSaving {
  const http = useHttp();
  const { images } = useAdapters();
  const queryClient = useQueryClient();
  const [uploadFraction, setUploadFraction] = useState<number | null>(null);
  const lastUpload = useRef<{ key: string; imageId: string }>(null);

  /** Uploads a local image, unless an earlier attempt already did. */
  async function resolveImageId(image: DraftImage): Promise<string> {
    if (image.kind === 'uploaded') return image.id;
    if (lastUpload.current?.key === image.key) return lastUpload.current.imageId;

    const uri = await images.loadStoredImage(image.key);
    if (uri === null)
      throw new ApiError('IMAGE_NOT_FOUND', `No image is stored under key ${image.key}`);
    setUploadFraction(0);
    try {
      const { id } = await uploadImage(http, images, uri, { onProgress: setUploadFraction });
      lastUpload.current = { key: image.key, imageId: id };
      return id;
    } finally {
      setUploadFraction(null);
    }
  }

  async function sendDraft(draft: PostDraft): Promise<Post> {
    const content = {
      text: getDraftText(draft),
      imageId: draft.image && (await resolveImageId(draft.image)),
    };
    return postId
      ? updatePost(http, postId, content)
      : publishPost(http, channelId, { ...content, clientPostId: draft.clientPostId });
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: sendDraft,
    meta: { showsOwnError: true },
    onError,
    onSuccess(post) {
      if (!postId) applyNewPost(queryClient, post);
      if (post.editedAt) applyPostEdit(queryClient, post);
      onSaved();
    },
  });

  return { savePost: mutate, isPending, error, uploadFraction: isPending ? uploadFraction : null };
}
