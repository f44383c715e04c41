import type { Adapters } from '../../src/platform/adapters';
import { createBackButtonAdapter } from './backButton';
import { createCameraAdapter } from './camera';
import { createClipboardAdapter } from './clipboard';
import { createCrashReportAdapter } from './crashReports';
import { createDeviceAdapter } from './device';
import { createGalleryAdapter } from './gallery';
import { createHapticsAdapter } from './haptics';
import { createImageAdapter } from './images';
import { createLifecycleAdapter } from './lifecycle';
import { createLinkAdapter } from './links';
import { createLocationAdapter } from './location';
import { createNetworkAdapter } from './network';
import { createNotificationAdapter } from './notifications';
import { createSharingAdapter } from './sharing';
import { createStorageAdapter } from './storage';

export function createBrowserAdapters(): Adapters {
  const clipboard = createClipboardAdapter();
  return {
    serverUrl: location.origin,
    backButton: createBackButtonAdapter(),
    camera: createCameraAdapter(),
    clipboard,
    crashReports: createCrashReportAdapter(),
    device: createDeviceAdapter(),
    gallery: createGalleryAdapter(),
    haptics: createHapticsAdapter(),
    images: createImageAdapter(),
    lifecycle: createLifecycleAdapter(),
    links: createLinkAdapter(),
    location: createLocationAdapter(),
    map: { MapView: null },
    network: createNetworkAdapter(),
    notifications: createNotificationAdapter(),
    sharing: createSharingAdapter(clipboard),
    storage: createStorageAdapter(),
  };
}
