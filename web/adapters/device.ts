import Bowser from 'bowser';
import { v4 as createUuidV4 } from 'uuid';

import type { DeviceAdapter } from '../../src/platform/adapters';

function getBrowserName(): string {
  const { browser, os } = Bowser.parse(navigator.userAgent);
  const browserName = browser.name || 'Browser';
  return os.name ? `${browserName} on ${os.name}` : browserName;
}

export function createDeviceAdapter(): DeviceAdapter {
  // Unlike `navigator.language` ("en-US@posix"), the resolved locale is always a valid tag.
  const { locale, hour12 } = new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();
  return {
    name: getBrowserName(),
    locale,
    uses24HourClock: !hour12,
    // `crypto.randomUUID` exists only in secure contexts, which excludes a LAN address over HTTP.
    createUuid: () => createUuidV4(),
  };
}
