import type { LinkAdapter } from '../../src/platform/adapters';

export function createLinkAdapter(): LinkAdapter {
  const initialUrl = location.href;
  return {
    getInitialUrl: async () => initialUrl,
    // An incoming link always loads a new page, so a running page receives none.
    subscribeToUrls: () => () => {},
    async openUrl(url) {
      window.open(url, '_blank', 'noopener,noreferrer');
    },
    openSettings: null,
  };
}
