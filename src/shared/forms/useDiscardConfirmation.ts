import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../components/Dialog';

/** Asks before a screen with unsaved input closes. Call the returned function after saving. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canClose =
      isSaved.current ||
      (await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) navigation.dispatch(data.action);
  });

  return function markAsSaved() {
    isSaved.current = true;
  };
}
