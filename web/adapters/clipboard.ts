import type { ClipboardAdapter } from '../../src/platform/adapters';

export function createClipboardAdapter(): ClipboardAdapter {
  return {
    async copyText(text) {
      await navigator.clipboard.writeText(text);
    },
  };
}
