import type { ClipboardAdapter, SharingAdapter } from '../../src/platform/adapters';

export function createSharingAdapter(clipboard: ClipboardAdapter): SharingAdapter {
  return {
    async shareLink(link) {
      if (!navigator.canShare?.(link)) {
        await clipboard.copyText(link.url);
        return 'copied';
      }
      try {
        await navigator.share(link);
        return 'shared';
      } catch (error) {
        if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
        throw error;
      }
    },
  };
}
