import { randomUUID } from 'node:crypto';

import type { Adapters, HapticEffect } from '../../../src/platform/adapters';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { createFakeImageAdapter, createFakePhoto, type FakeImageAdapter } from './fakeImages';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import {
  createFakeBackButton,
  createFakeLifecycle,
  createFakeLinks,
  createFakeLocation,
  createFakeNetwork,
  createFakeStorage,
  type FakeBackButton,
  type FakeLifecycle,
  type FakeLinks,
  type FakeLocation,
  type FakeNetwork,
  type FakeStorage,
} from './fakeSystem';

/** What the app passed to the adapters that have no state of their own. */
interface RecordedCalls {
  copiedTexts: string[];
  hapticEffects: HapticEffect[];
  reportedErrors: Error[];
  sharedUrls: string[];
}

export interface FakeAdapters extends Adapters {
  backButton: FakeBackButton;
  camera: FakeCamera;
  images: FakeImageAdapter;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  location: FakeLocation;
  network: FakeNetwork;
  notifications: FakeNotifications;
  storage: FakeStorage;
  recorded: RecordedCalls;
}

export function createFakeAdapters(serverUrl: string): FakeAdapters {
  const recorded: RecordedCalls = {
    copiedTexts: [],
    hapticEffects: [],
    reportedErrors: [],
    sharedUrls: [],
  };
  return {
    serverUrl,
    recorded,
    backButton: createFakeBackButton(),
    camera: createFakeCamera(),
    clipboard: { copyText: async text => void recorded.copiedTexts.push(text) },
    crashReports: { reportError: error => recorded.reportedErrors.push(error) },
    device: { name: 'Test phone', locale: 'en-GB', uses24HourClock: true, createUuid: randomUUID },
    gallery: { pickImage: () => createFakePhoto() },
    haptics: { playEffect: effect => recorded.hapticEffects.push(effect) },
    images: createFakeImageAdapter(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    map: { MapView: null },
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    sharing: {
      async shareLink({ url }) {
        recorded.sharedUrls.push(url);
        return 'shared';
      },
    },
    storage: createFakeStorage(),
  };
}
