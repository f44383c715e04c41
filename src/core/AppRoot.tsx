import './i18n/i18n';

import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '../platform/adapters';
import { AdaptersContext } from '../platform/AdaptersContext';
import { ToastHost } from '../shared/components/Toast';
import { ShellContext, type Shell } from '../shared/shell/ShellContext';
import { CrashScreen } from './CrashScreen';
import { createLinkState } from './navigation/linking';
import { SessionRoot } from './providers/SessionRoot';

interface AppRootProps {
  adapters: Adapters;
  shell: Shell;
}

/** Everything that the phone app and the web version share. */
export function AppRoot({ adapters, shell }: AppRootProps): ReactElement {
  // Outside the error boundary, so that a retry does not reopen a launch link that crashed.
  const [linkState] = useState(createLinkState);

  function reportCrash(error: unknown): void {
    adapters.crashReports.reportError(error instanceof Error ? error : new Error(String(error)));
  }

  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ErrorBoundary FallbackComponent={CrashScreen} onError={reportCrash}>
            <ShellContext value={shell}>
              <SessionRoot linkState={linkState} />
            </ShellContext>
          </ErrorBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
