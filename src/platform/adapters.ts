import type { Coordinates } from '@samesky/contract';
import type { ComponentType, Ref } from 'react';

export type Unsubscribe = () => void;

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export type CameraPosition = 'front' | 'back';
export type FlashMode = 'off' | 'auto' | 'on';

export interface CameraCapabilities {
  hasFlash: boolean;
  canFlip: boolean;
  canFocus: boolean;
  minZoom: number;
  maxZoom: number;
}

export interface CameraHandle {
  /** Resolves to the URI of the photo. */
  takePhoto(flashMode: FlashMode): Promise<string>;
  /** `point` is in the preview's own layout coordinates. */
  focusAt(point: { x: number; y: number }): void;
  /** `zoomFactor` lies between `minZoom` and `maxZoom`; the preview starts at 1. */
  setZoom(zoomFactor: number): void;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  position: CameraPosition;
  isActive: boolean;
  /** Called whenever a camera becomes ready for `takePhoto`. */
  onReady(capabilities: CameraCapabilities): void;
  /** Called when the device has no camera, or the camera cannot start. */
  onUnavailable(): void;
}

export interface CameraAdapter extends PermissionAdapter {
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface GalleryAdapter {
  /** Resolves to the URI of the selected photo, or to null if the user cancels. */
  pickImage(): Promise<string | null>;
}

export interface ImageAdapter {
  /** Produces an upright JPEG without metadata, at most `maxEdge` pixels on the long edge. */
  resizeImage(uri: string, maxEdge: number): Promise<LocalImage>;
  /** Adds the image at `uri` to a multipart form. */
  appendImage(form: FormData, fieldName: string, uri: string): Promise<void>;
  /** Copies the image to storage that survives a restart. `key` is a UUID. */
  storeImage(key: string, uri: string): Promise<void>;
  /** Resolves to a URI that is valid until the app exits, or to null for an unknown `key`. */
  loadStoredImage(key: string): Promise<string | null>;
  deleteStoredImage(key: string): Promise<void>;
  clearStoredImages(): Promise<void>;
}

export interface LocationAdapter extends PermissionAdapter {
  /** Rejects if no position is available within `timeoutMs`. */
  getPosition(timeoutMs: number): Promise<Coordinates>;
}

export interface SharingAdapter {
  /** Resolves to `copied` where no share sheet exists and the link went to the clipboard. */
  shareLink(link: { url: string; title: string }): Promise<'shared' | 'cancelled' | 'copied'>;
}

export interface ClipboardAdapter {
  copyText(text: string): Promise<void>;
}

export type HapticEffect = 'impact' | 'selection' | 'success';

export interface HapticsAdapter {
  playEffect(effect: HapticEffect): void;
}

export interface LocalNotification {
  /** A notification replaces a displayed one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The link path that a tap opens, such as `/chat/<id>`. */
  path: string;
}

export interface NotificationAdapter extends PermissionAdapter {
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Shows the unread total on the app icon or in the browser's title. */
  setBadgeCount(count: number): Promise<void>;
  /** Resolves to the path of the notification that launched the app, if one did. */
  getInitialPath(): Promise<string | null>;
  subscribeToPresses(listener: (path: string) => void): Unsubscribe;
}

export interface MapMarker extends Coordinates {
  id: string;
  title: string;
}

export interface MapViewProps {
  center: Coordinates;
  /** The distance from `center` to the nearest edge of the map. */
  radiusKm: number;
  markers: MapMarker[];
  /** Enables panning and zooming. */
  isInteractive: boolean;
  onMarkerPress?(markerId: string): void;
}

export interface MapAdapter {
  /** Fills its parent. Null where the platform has no map: browsers, Android without a key. */
  MapView: ComponentType<MapViewProps> | null;
}

export interface StorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  /** Reports keys that another instance of the app (a second browser tab) wrote or removed. */
  subscribeToExternalChanges(listener: (key: string) => void): Unsubscribe;
}

export interface NetworkAdapter {
  /** Calls `listener` with the current status, then on every change. The status is a hint. */
  subscribeToStatus(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LifecycleAdapter {
  isInForeground(): boolean;
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
}

/** Android's back button, or Escape in a browser. */
export interface BackButtonAdapter {
  /** Only the newest listener receives a press. */
  subscribeToPresses(listener: () => void): Unsubscribe;
}

export interface LinkAdapter {
  /** Resolves to the URL that launched the app, if one did. */
  getInitialUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens the app's system settings. Null where the platform cannot (browsers). */
  openSettings: (() => Promise<void>) | null;
}

export interface DeviceAdapter {
  /** Shown in the list of signed-in devices, such as "iPhone" or "Firefox on Linux". */
  name: string;
  /** A BCP 47 tag. */
  locale: string;
  uses24HourClock: boolean;
  createUuid(): string;
}

export interface CrashReportAdapter {
  reportError(error: Error): void;
}

/** Everything that differs between phone, browser and tests. An entry point passes it to App. */
export interface Adapters {
  /** The backend's origin, without a trailing slash or `/api`. */
  serverUrl: string;
  backButton: BackButtonAdapter;
  camera: CameraAdapter;
  clipboard: ClipboardAdapter;
  crashReports: CrashReportAdapter;
  device: DeviceAdapter;
  gallery: GalleryAdapter;
  haptics: HapticsAdapter;
  images: ImageAdapter;
  lifecycle: LifecycleAdapter;
  links: LinkAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  network: NetworkAdapter;
  notifications: NotificationAdapter;
  sharing: SharingAdapter;
  storage: StorageAdapter;
}
