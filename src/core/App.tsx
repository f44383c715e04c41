import './i18n/i18n';

import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '../platform/adapters';
import { AdaptersContext } from '../platform/AdaptersContext';
import { DialogHost } from '../shared/components/Dialog';
import { ToastHost } from '../shared/components/Toast';
import { CrashScreen } from './CrashScreen';
import { SessionRoot } from './providers/SessionRoot';

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  function reportCrash(error: unknown): void {
    adapters.crashReports.reportError(error instanceof Error ? error : new Error(String(error)));
  }

  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar barStyle="light-content" />
            <ErrorBoundary FallbackComponent={CrashScreen} onError={reportCrash}>
              <SessionRoot />
            </ErrorBoundary>
            <DialogHost />
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
