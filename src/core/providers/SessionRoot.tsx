import { useEffect, useState, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAdapters } from '../../platform/AdaptersContext';
import { createSessionStore, SESSION_STORAGE_KEY } from '../../shared/session/sessionStore';
import type { LinkState } from '../navigation/linking';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { AccountProvider } from './AccountProvider';

/** Restores the stored session, and remounts everything below it when the account changes. */
export function SessionRoot({ linkState }: { linkState: LinkState }): ReactElement {
  const adapters = useAdapters();
  const { showBoundary } = useErrorBoundary();
  const [sessionStore] = useState(() => createSessionStore(adapters));
  const isRestored = useStore(sessionStore, state => state.isRestored);
  const userId = useStore(sessionStore, state => state.session?.user.id ?? null);

  useEffect(() => {
    const restoreSession = (): void => {
      sessionStore.getState().restoreSession().catch(showBoundary);
    };
    restoreSession();
    return adapters.storage.subscribeToExternalChanges(key => {
      if (key === SESSION_STORAGE_KEY) restoreSession();
    });
  }, [adapters, sessionStore, showBoundary]);

  return (
    <View className="flex-1 bg-background">
      {isRestored && (
        <AccountProvider key={userId} userId={userId} sessionStore={sessionStore}>
          <NavigationRoot isSignedIn={userId !== null} linkState={linkState} />
        </AccountProvider>
      )}
    </View>
  );
}
