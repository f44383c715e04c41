import type { TestUser } from '../../factories/users';

/** The storage of a browser in which `user` is signed in. */
export function createStorageState({ serverUrl, session }: TestUser) {
  const localStorage = [{ name: 'session', value: JSON.stringify(session) }];
  return { cookies: [], origins: [{ origin: serverUrl, localStorage }] };
}
