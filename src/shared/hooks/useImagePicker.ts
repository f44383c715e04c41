import { IMAGE_MAX_EDGE } from '@samesky/contract';
import { useTranslation } from 'react-i18next';

import type { LocalImage } from '../../platform/adapters';
import { useAdapters } from '../../platform/AdaptersContext';
import { showToast } from '../components/Toast';

/**
 * The returned function resolves to a resized photo, or to null if cancelled or unreadable.
 * It opens the gallery unless it receives `droppedUri`.
 */
export function useImagePicker(): (droppedUri?: string) => Promise<LocalImage | null> {
  const { gallery, images } = useAdapters();
  const { t } = useTranslation('errors');

  return async function pickImage(droppedUri) {
    try {
      const uri = droppedUri ?? (await gallery.pickImage());
      return uri === null ? null : await images.resizeImage(uri, IMAGE_MAX_EDGE);
    } catch {
      showToast(t('UNREADABLE_IMAGE'), 'error');
      return null;
    }
  };
}
