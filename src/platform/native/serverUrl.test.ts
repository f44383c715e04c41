import { TurboModuleRegistry } from 'react-native';

import { getServerUrl } from './serverUrl';

function setBundleUrl(scriptURL: string): void {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({ getConstants: () => ({ scriptURL }) });
}

afterEach(() => jest.restoreAllMocks());

test('uses the configured URL without its trailing slash', () => {
  expect(getServerUrl('https://samesky.example/')).toBe('https://samesky.example');
});

test.each(['localhost', '10.0.2.2', '[::1]'])("finds the backend on Metro's host %s", host => {
  setBundleUrl(`http://${host}:8081/index.bundle?platform=android`);

  expect(getServerUrl(undefined)).toBe(`http://${host}:3000`);
});

test('names the variable that an embedded bundle lacks', () => {
  setBundleUrl('assets://index.android.bundle');

  expect(() => getServerUrl(undefined)).toThrow('EXPO_PUBLIC_SERVER_URL');
});
