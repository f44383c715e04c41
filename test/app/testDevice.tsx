import type { SessionResponse } from '@samesky/contract';
import { act, render, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/fakes/app/createFakeAdapters';
import { App } from '../../src/core/App';
import { SESSION_STORAGE_KEY } from '../../src/shared/session/sessionStore';
import { startNetworkProxy } from './networkProxy';

const openProxies: { close(): void }[] = [];

afterEach(() => openProxies.splice(0).forEach(proxy => proxy.close()));

/** A phone with fake adapters, signed in as `user` if given. Adjust the fakes, then launch. */
export async function createTestDevice(
  server: { url: string },
  user?: { session: SessionResponse },
) {
  const proxy = await startNetworkProxy(server.url);
  openProxies.push(proxy);
  const adapters = createFakeAdapters(proxy.url);
  if (user) await adapters.storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(user.session));

  /** `path` is the link that launches the app, such as `/chat/<id>` or `/discover`. */
  async function launchApp(path?: string) {
    adapters.links.initialUrl = path ? `samesky:/${path}` : null;
    render(<App adapters={adapters} />);
    await screen.findAllByRole(/^(button|tab)$/);
  }

  async function restartApp(path?: string) {
    screen.unmount();
    await launchApp(path);
  }

  /** Cuts or restores the real connection, and reports it as the system would. */
  async function setOnline(isOnline: boolean) {
    proxy.setConnected(isOnline);
    await act(async () => adapters.network.reportStatus(isOnline));
  }

  return Object.assign(adapters, { launchApp, restartApp, setOnline });
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Launches the app on a new device. */
export async function launchTestApp(
  server: { url: string },
  user?: { session: SessionResponse },
  path?: string,
) {
  const device = await createTestDevice(server, user);
  await device.launchApp(path);
  return device;
}
