import type { Page } from '@playwright/test';

import type { UserName } from './sceneData';

export interface Scene {
  name: string;
  path: string;
  /** Without it, the browser is signed out. */
  user?: UserName;
  /** The scene shows a loading indicator, so the screenshot does not wait for it to end. */
  isLoading?: boolean;
  /** Runs before the page loads. */
  prepare?(page: Page): Promise<unknown>;
  /** Runs once the screen has loaded. */
  interact?(page: Page): Promise<unknown>;
}

export async function pressButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name }).last().click();
}
