import { useEffect, useState } from 'react';

import { useAdapters } from '../../../platform/AdaptersContext';
import { useAccountServices } from '../../../shared/session/AccountContext';

interface Draft {
  text: string;
  changeText(text: string): void;
}

/**
 * Text that survives leaving the screen and a restart. It bypasses the query cache, where each
 * keystroke would also serialize the offline cache.
 */
export function useDraft(storageKey: string): Draft {
  const { reportError } = useAdapters().crashReports;
  const { accountStorage } = useAccountServices();
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    accountStorage
      .getItem(storageKey)
      .then(storedText => setText(typedText => typedText ?? storedText), reportError);
  }, [accountStorage, reportError, storageKey]);

  function changeText(newText: string): void {
    setText(newText);
    if (newText) accountStorage.setItem(storageKey, newText).catch(reportError);
    else accountStorage.removeItem(storageKey).catch(reportError);
  }

  return { text: text ?? '', changeText };
}
