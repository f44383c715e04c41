import type { Locator, Page } from '@playwright/test';

import { drawSunset } from './drawSunset';

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name });
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getMessage(scope: Page | Locator, text: string): Locator {
  return scope.getByTestId('message').filter({ hasText: text, visible: true });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** A `DataTransfer` that holds our drawn sunset as a file of the given type. */
async function createFileTransfer(page: Page, type: string) {
  const base64 = (await drawSunset()).toString('base64');
  return page.evaluateHandle(
    file => {
      const bytes = Uint8Array.from(atob(file.base64), character => character.charCodeAt(0));
      const transfer = new DataTransfer();
      transfer.items.add(new File([bytes], 'sunset', { type: file.type }));
      return transfer;
    },
    { base64, type },
  );
}

export async function dropFile(target: Locator, type = 'image/jpeg'): Promise<void> {
  const dataTransfer = await createFileTransfer(target.page(), type);
  await target.hover();
  await target.dispatchEvent('dragover', { dataTransfer });
  await target.page().getByText('Drop your photo here').waitFor();
  await target.dispatchEvent('drop', { dataTransfer });
}

export async function pastePhoto(target: Locator): Promise<void> {
  await target.click();
  await target.evaluate(
    (element, clipboardData) =>
      element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true })),
    await createFileTransfer(target.page(), 'image/jpeg'),
  );
}
