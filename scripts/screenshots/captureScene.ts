import type { Browser, Page } from '@playwright/test';

import type { TestUser } from '../../test/factories/users';
import { createStorageState } from '../../test/web/support/storageState';
import type { Scene } from './scene';

/** Covers a debounce delay, images and entering animations, none of which shows an indicator. */
const SETTLE_DURATION_MS = 800;

export interface Device {
  name: string;
  viewport: { width: number; height: number };
  /** Only phones have them. */
  safeAreaInsets?: { top: number; bottom: number };
}

interface CaptureOptions {
  browser: Browser;
  device: Device;
  serverUrl: string;
  user: TestUser | undefined;
  outputPath: string;
}

async function waitUntilLoaded(page: Page): Promise<void> {
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
}

async function showScene(page: Page, scene: Scene): Promise<void> {
  await scene.prepare?.(page);
  await page.goto(scene.path);
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  if (scene.interact) {
    await waitUntilLoaded(page);
    await scene.interact(page);
    await page.waitForTimeout(SETTLE_DURATION_MS);
  }
  if (!scene.isLoading) await waitUntilLoaded(page);
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

export async function captureScene(
  scene: Scene,
  { browser, device, serverUrl, user, outputPath }: CaptureOptions,
): Promise<void> {
  const { viewport, safeAreaInsets } = device;
  const page = await browser.newPage({
    baseURL: serverUrl,
    viewport,
    isMobile: safeAreaInsets !== undefined,
    hasTouch: safeAreaInsets !== undefined,
    locale: 'en-GB',
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: 38.71, longitude: -9.14 },
    storageState: user && createStorageState(user),
  });
  try {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets ?? {} });
    await showScene(page, scene);
    await page.screenshot({ path: outputPath });
  } finally {
    await page.close();
  }
}
