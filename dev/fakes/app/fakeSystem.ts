import type { Coordinates } from '@samesky/contract';

import type {
  BackButtonAdapter,
  LifecycleAdapter,
  LinkAdapter,
  LocationAdapter,
  NetworkAdapter,
  StorageAdapter,
} from '../../../src/platform/adapters';
import { createEventSource } from './eventSource';
import { createFakePermissionAdapter, type FakePermissionAdapter } from './fakePermission';

export interface FakeStorage extends StorageAdapter {
  items: Map<string, string>;
  reportExternalChange(key: string): void;
}

export function createFakeStorage(): FakeStorage {
  const items = new Map<string, string>();
  const externalChanges = createEventSource<string>();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    subscribeToExternalChanges: externalChanges.subscribe,
    reportExternalChange: externalChanges.emit,
  };
}

export interface FakeLocation extends LocationAdapter, FakePermissionAdapter {
  /** Null makes the position unavailable. */
  position: Coordinates | null;
}

export function createFakeLocation(): FakeLocation {
  const location: FakeLocation = {
    ...createFakePermissionAdapter('undetermined'),
    position: { lat: 38.70771, lng: -9.13659 },
    async getPosition() {
      if (location.permission.status !== 'granted' || !location.position) {
        throw new Error('No position is available');
      }
      return location.position;
    },
  };
  return location;
}

export interface FakeNetwork extends NetworkAdapter {
  reportStatus(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEventSource<boolean>();
  let isOnline = true;
  return {
    subscribeToStatus(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    reportStatus(newStatus) {
      isOnline = newStatus;
      changes.emit(isOnline);
    },
  };
}

export interface FakeLifecycle extends LifecycleAdapter {
  setForeground(isInForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEventSource<boolean>();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribeToForeground: changes.subscribe,
    setForeground(newState) {
      isInForeground = newState;
      changes.emit(isInForeground);
    },
  };
}

export interface FakeBackButton extends BackButtonAdapter {
  press(): void;
}

export function createFakeBackButton(): FakeBackButton {
  const listeners = new Set<() => void>();
  return {
    subscribeToPresses(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    press: () => [...listeners].at(-1)?.(),
  };
}

export interface FakeLinks extends LinkAdapter {
  initialUrl: string | null;
  openedUrls: string[];
  settingsOpenCount: number;
  receiveUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const incomingUrls = createEventSource<string>();
  const links: FakeLinks = {
    initialUrl: null,
    openedUrls: [],
    settingsOpenCount: 0,
    receiveUrl: incomingUrls.emit,
    subscribeToUrls: incomingUrls.subscribe,
    getInitialUrl: async () => links.initialUrl,
    openUrl: async url => void links.openedUrls.push(url),
    async openSettings() {
      links.settingsOpenCount += 1;
    },
  };
  return links;
}
