import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'test/web',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 1280, height: 800 },
    locale: 'en-GB',
    permissions: ['camera', 'notifications'],
    // Animations cost time, and axe would measure the contrast of text that is fading in.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
