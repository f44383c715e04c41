import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';

/** Invalidates the lists that show public chats and channels, and whether the user is in them. */
export function invalidatePublicListings(queryClient: QueryClient): void {
  for (const queryKey of [queryKeys.discover(), queryKeys.suggestions(), queryKeys.profiles()]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
