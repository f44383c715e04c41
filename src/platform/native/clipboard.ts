import Clipboard from '@react-native-clipboard/clipboard';

import type { ClipboardAdapter } from '../adapters';

export function createClipboardAdapter(): ClipboardAdapter {
  return { copyText: async text => Clipboard.setString(text) };
}
