import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '../../platform/AdaptersContext';

/** While the component is mounted, Android's back button and a browser's Escape call `onBack`. */
export function useBackButton(onBack: () => void): void {
  const { backButton } = useAdapters();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => backButton.subscribeToPresses(() => handleBack()), [backButton]);
}
