import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const executablePath =
    CHROMIUM_PATH ??
    PATH.split(path.delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}; set CHROMIUM_PATH`);
  }
  return executablePath;
}

/** The browser's camera shows the JPEG `cameraImage`, through a file in `cameraDirectory`. */
export async function createLaunchOptions(
  cameraImage: Buffer,
  cameraDirectory: string,
): Promise<LaunchOptions> {
  const videoPath = path.resolve(cameraDirectory, 'camera.mjpeg');
  await mkdir(cameraDirectory, { recursive: true });
  await writeFile(videoPath, cameraImage);
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      // The address bar's popups cost a second of CPU time for each window, even a headless one.
      '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,MediaRouter,PaintHolding',
      // That replaces Playwright's own list, so this keeps background services off the network.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ],
  };
}
