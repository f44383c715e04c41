import type { CrashReportAdapter } from '../../src/platform/adapters';

/** Crashlytics has no browser SDK, so errors go to the console. */
export function createCrashReportAdapter(): CrashReportAdapter {
  return { reportError: error => console.error(error) };
}
