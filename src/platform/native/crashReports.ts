import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReportAdapter } from '../adapters';

export function createCrashReportAdapter(): CrashReportAdapter {
  // A build without a Firebase configuration file has no app, and `getCrashlytics` would throw.
  // The call also installs the handlers for uncaught errors, so it must not be deferred.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  return {
    reportError(error) {
      if (crashlytics) recordError(crashlytics, error);
    },
  };
}
