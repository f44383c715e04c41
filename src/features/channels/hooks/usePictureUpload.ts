import type { UploadedImage } from '@samesky/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '../../../platform/AdaptersContext';
import { uploadImage } from '../../../shared/api/imageUpload';
import { useImagePicker } from '../../../shared/hooks/useImagePicker';
import { useHttp } from '../../../shared/session/AccountContext';

/** Opens the gallery and uploads the selected photo. */
export function usePictureUpload(
  onUploaded: (image: UploadedImage) => void,
): UseMutationResult<void, Error, void> {
  const http = useHttp();
  const { images } = useAdapters();
  const pickImage = useImagePicker();
  return useMutation({
    async mutationFn() {
      const image = await pickImage();
      if (image) onUploaded(await uploadImage(http, images, image.uri));
    },
    meta: { showsOwnError: true },
  });
}
