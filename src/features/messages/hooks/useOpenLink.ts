import { useLinkTo } from '@react-navigation/native';
import type { ServerInfo } from '@samesky/contract';
import { useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../../../platform/AdaptersContext';
import { queryKeys } from '../../../shared/api/queryKeys';
import { showErrorToast } from '../../../shared/components/Toast';

/** Captures the origin and the path of the links that the app's share buttons create. */
const SHARED_LINK_PATTERN = /^(https?:\/\/[^/]+)(\/(?:invite|u|channel|post)\/[\w-]+)$/;

/** Opens the app's own links itself, because iOS sends an app's own universal links to Safari. */
export function useOpenLink(): (url: string) => void {
  const { links, serverUrl } = useAdapters();
  const linkTo = useLinkTo();
  const queryClient = useQueryClient();

  return function openLink(url) {
    // Read on press, so that a message row does not observe the query.
    const serverInfo = queryClient.getQueryData<ServerInfo>(queryKeys.serverInfo());
    const [, origin, path] = SHARED_LINK_PATTERN.exec(url) ?? [];
    if (path && origin === (serverInfo?.publicUrl ?? serverUrl)) linkTo(path);
    else links.openUrl(url).catch(showErrorToast);
  };
}
