import { Linking } from 'react-native';

import type { LinkAdapter } from '../adapters';

export function createLinkAdapter(): LinkAdapter {
  const listeners = new Set<(url: string) => void>();
  let pendingUrl: string | null = null;

  // After a headless launch, iOS reports the link that opens the app as an event and not as the
  // initial URL. That event precedes the first render, so it is held for the first listener.
  Linking.addEventListener('url', ({ url }) => {
    if (listeners.size === 0) pendingUrl = url;
    for (const listener of listeners) listener(url);
  });

  return {
    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
    subscribeToUrls(listener) {
      listeners.add(listener);
      if (pendingUrl !== null) listener(pendingUrl);
      pendingUrl = null;
      return () => listeners.delete(listener);
    },
    openUrl: url => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
  };
}
