import type { Adapters } from '../adapters';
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
import { createMapAdapter } from './map';
import { createNetworkAdapter } from './network';
import { createNotificationAdapter } from './notifications';
import { getServerUrl } from './serverUrl';
import { createSharingAdapter } from './sharing';
import { createStorageAdapter } from './storage';

/** Metro inlines `EXPO_PUBLIC_` variables at build time. */
declare const process: {
  env: { EXPO_PUBLIC_SERVER_URL?: string; EXPO_PUBLIC_GOOGLE_MAPS_API_KEY?: string };
};

/** Call once, while the bundle loads: it installs handlers that a headless launch also needs. */
export function createNativeAdapters(): Adapters {
  return {
    serverUrl: getServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
    backButton: createBackButtonAdapter(),
    camera: createCameraAdapter(),
    clipboard: createClipboardAdapter(),
    crashReports: createCrashReportAdapter(),
    device: createDeviceAdapter(),
    gallery: createGalleryAdapter(),
    haptics: createHapticsAdapter(),
    images: createImageAdapter(),
    lifecycle: createLifecycleAdapter(),
    links: createLinkAdapter(),
    location: createLocationAdapter(),
    map: createMapAdapter(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY),
    network: createNetworkAdapter(),
    notifications: createNotificationAdapter(),
    sharing: createSharingAdapter(),
    storage: createStorageAdapter(),
  };
}
