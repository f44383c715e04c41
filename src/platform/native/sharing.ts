import Share from 'react-native-share';

import type { SharingAdapter } from '../adapters';

export function createSharingAdapter(): SharingAdapter {
  return {
    async shareLink({ url, title }) {
      const { success } = await Share.open({ url, title, subject: title, failOnCancel: false });
      return success ? 'shared' : 'cancelled';
    },
  };
}
