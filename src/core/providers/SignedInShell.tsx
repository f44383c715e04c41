import type { ReactElement } from 'react';

import { useCurrentUserRefresh } from '../../features/auth';
import { useChannelEvents } from '../../features/channels';
import { useChatEvents, useUnreadTotal } from '../../features/chats';
import { useDmRequestEvents } from '../../features/dm-requests';
import { ReportSheetHost } from '../../features/moderation';
import {
  useAppBadge,
  useNotificationDelivery,
  useNotificationPresses,
} from '../../features/notifications';
import { UserSheetHost } from '../../features/profile';
import { useSelfieEvents } from '../../features/selfie';
import { useConnection } from './useConnection';

/** What runs beside the screens of a signed-in user. It mounts once navigation is ready. */
export function SignedInShell(): ReactElement {
  useAppBadge(useUnreadTotal());
  useChannelEvents();
  useChatEvents();
  useCurrentUserRefresh();
  useDmRequestEvents();
  useNotificationDelivery();
  useNotificationPresses();
  useSelfieEvents();
  useConnection();

  return (
    <>
      <UserSheetHost />
      <ReportSheetHost />
    </>
  );
}
