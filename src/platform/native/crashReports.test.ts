import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReportAdapter } from './crashReports';

let mockApps: object[];

jest.mock('@react-native-firebase/app', () => ({ getApps: () => mockApps }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({})),
  recordError: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockApps = [{ name: '[DEFAULT]' }];
});

test('starts Crashlytics before the first error', () => {
  createCrashReportAdapter();

  expect(getCrashlytics).toHaveBeenCalledTimes(1);
});

test('records an error', () => {
  const error = new Error('Render failed');

  createCrashReportAdapter().reportError(error);

  expect(recordError).toHaveBeenCalledWith(expect.anything(), error);
});

test('does not call Crashlytics in a build without Firebase', () => {
  mockApps = [];

  createCrashReportAdapter().reportError(new Error('Render failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});
