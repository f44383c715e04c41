import type { Post } from '@samesky/contract';
import { useQueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useState } from 'react';

import { useAdapters } from '../../../platform/AdaptersContext';
import { useImagePicker } from '../../../shared/hooks/useImagePicker';
import { useStoredValue } from '../../../shared/hooks/useStoredValue';
import { findListedPost } from '../services/postCache';
import { createDraft, restoreDraft, type DraftImage, type PostDraft } from '../services/postDraft';

interface PostDraftState {
  draft: PostDraft;
  /** False while the draft is empty, or equals the post that it edits. */
  hasChanges: boolean;
  setText(text: string): void;
  attachImage(droppedUri?: string): Promise<void>;
  removeImage(): void;
  /** Deletes the stored draft and its image. Call it when the editor closes for good. */
  deleteStoredDraft(): void;
}

/** A draft that is stored on each change. The value under `storageKey` must already be loaded. */
export function usePostDraft(storageKey: string, editedPost?: Post): PostDraftState {
  const { device, images } = useAdapters();
  const queryClient = useQueryClient();
  const pickImage = useImagePicker();
  const { value: storedDraft, saveValue } = useStoredValue<PostDraft>(storageKey);
  const [initialDraft] = useState(() => createDraft(device.createUuid(), editedPost));
  const [draft, setDraft] = useState(() => {
    if (!storedDraft) return initialDraft;
    const publishedPost = findListedPost(
      queryClient,
      post => post.clientPostId === storedDraft.clientPostId,
    );
    return restoreDraft(storedDraft, publishedPost, initialDraft.clientPostId);
  });
  const hasChanges = draft.text !== initialDraft.text || !isEqual(draft.image, initialDraft.image);

  useEffect(() => {
    void saveValue(hasChanges ? draft : null);
  }, [draft, hasChanges, saveValue]);

  function deleteLocalImage(): void {
    if (draft.image?.kind === 'local') void images.deleteStoredImage(draft.image.key);
  }

  function replaceImage(image: DraftImage | null): void {
    deleteLocalImage();
    setDraft(currentDraft => ({ ...currentDraft, image }));
  }

  return {
    draft,
    hasChanges,
    setText: text => setDraft(currentDraft => ({ ...currentDraft, text })),
    async attachImage(droppedUri) {
      const image = await pickImage(droppedUri);
      if (!image) return;
      const key = device.createUuid();
      await images.storeImage(key, image.uri);
      replaceImage({ kind: 'local', key });
    },
    removeImage: () => replaceImage(null),
    deleteStoredDraft() {
      deleteLocalImage();
      void saveValue(null);
    },
  };
}
