/**
 * Writes screenshots/<device>/<scene>.png. Each argument is a regular expression that
 * "<device>/<scene>" must match, as in `npm run screenshots -- desktop 'thread|channel'`.
 */
import { chromium, type Browser } from '@playwright/test';

import { exitWithError } from '../../backend/src/shutdown';
import { drawArtwork } from '../../dev/seed/artwork';
import { createLaunchOptions } from '../../test/web/support/chromium';
import { captureScene, type Device } from './captureScene';
import { createSceneData } from './sceneData';
import { listScreenScenes } from './screenScenes';
import { startSeededBackend } from './seededBackend';
import { listStateScenes } from './stateScenes';

const OUTPUT_DIRECTORY = 'screenshots';
const DEVICES: Device[] = [
  { name: 'phone', viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { name: 'small', viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
  { name: 'desktop', viewport: { width: 1280, height: 800 } },
];

/** Each device gets its own backend, because opening a scene changes data such as unread counts. */
async function captureDevice(browser: Browser, device: Device, filters: RegExp[]): Promise<void> {
  const backend = await startSeededBackend();
  const data = await createSceneData(backend);
  const scenes = [...listScreenScenes(data), ...listStateScenes(data)].filter(scene =>
    filters.every(filter => filter.test(`${device.name}/${scene.name}`)),
  );
  console.log(`${device.name}: ${scenes.length} matching scenes`);

  for (const scene of scenes) {
    const outputPath = `${OUTPUT_DIRECTORY}/${device.name}/${scene.name}.png`;
    const user = scene.user && data.users[scene.user];
    try {
      await captureScene(scene, { browser, device, serverUrl: backend.url, user, outputPath });
      console.log(outputPath);
    } catch (error) {
      console.error(`${outputPath} failed: ${error}`);
      process.exitCode = 1;
    }
  }
  await backend.close();
}

async function main(): Promise<void> {
  const filters = process.argv.slice(2).map(pattern => new RegExp(pattern));
  const launchOptions = await createLaunchOptions(await drawArtwork('sunset'), '.cache/camera');
  const browser = await chromium.launch(launchOptions);
  for (const device of DEVICES) await captureDevice(browser, device, filters);
  await browser.close();
}

main().catch(exitWithError);
