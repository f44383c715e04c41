import type { User } from '@samesky/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '../../../platform/AdaptersContext';
import { uploadImage } from '../../../shared/api/imageUpload';
import { useHttp } from '../../../shared/session/AccountContext';
import { storeCurrentUser } from '../../auth';
import { updateUser } from '../services/profileService';

export function useSharingUpdate(): UseMutationResult<User, Error, boolean> {
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: profileShared => updateUser(http, { profileShared }),
    onSuccess: user => storeCurrentUser(queryClient, user),
    // Mutations with one scope run in order, so the last of several quick toggles wins.
    scope: { id: 'profileSharing' },
  });
}

/** The mutation takes the URI of a local image, or null to remove the avatar. */
export function useAvatarUpdate(): UseMutationResult<User, Error, string | null> {
  const { images } = useAdapters();
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(imageUri) {
      const image = imageUri === null ? null : await uploadImage(http, images, imageUri);
      return updateUser(http, { avatarImageId: image?.id ?? null });
    },
    onSuccess: user => storeCurrentUser(queryClient, user),
  });
}
