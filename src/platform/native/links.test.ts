import { Linking } from 'react-native';

import { createLinkAdapter } from './links';

const INVITE_URL = 'samesky://invite/token';

function emitUrl(url: string): void {
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });
}

test('delivers an incoming link', () => {
  const listener = jest.fn();
  createLinkAdapter().subscribeToUrls(listener);

  emitUrl(INVITE_URL);

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

test('delivers a link that precedes the first subscription exactly once', () => {
  const links = createLinkAdapter();
  const listener = jest.fn();
  emitUrl(INVITE_URL);

  const unsubscribe = links.subscribeToUrls(listener);
  unsubscribe();
  links.subscribeToUrls(listener);

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});
