import { expect } from '@playwright/test';

import { FIRST_MESSAGE, test } from './support/fixtures';
import { getButton, getHeading, getMessage } from './support/interactions';

test('opens the actions from the button that a hover reveals', async ({ page, conversation }) => {
  await page.goto(conversation.path);

  await getMessage(page, FIRST_MESSAGE).hover();
  await expect(page.locator('.actions-trigger')).toHaveCSS('opacity', '1');
  await getButton(page, 'Message options').click();

  await expect(getButton(page, 'Reply in thread')).toBeVisible();
});

test('keeps a visible keyboard focus inside the menu that a right click opens', async ({
  page,
  conversation,
}) => {
  await page.goto(conversation.path);
  await getMessage(page, FIRST_MESSAGE).click({ button: 'right' });
  const buttons = page.getByRole('dialog').getByRole('button');

  await buttons.last().press('Tab');

  await expect(buttons.first()).toBeFocused();
  await expect(buttons.first()).toHaveCSS('outline-style', 'solid');
});

test('closes the menu first and then the thread on Escape', async ({ page, conversation }) => {
  await page.goto(conversation.threadPath);
  await getMessage(page.getByRole('main'), FIRST_MESSAGE).click({ button: 'right' });
  await page.getByRole('dialog').waitFor();

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getHeading(page, 'Thread')).toBeVisible();

  await page.keyboard.press('Escape');
  await expect(getHeading(page, 'Thread')).toBeHidden();
  await expect(page).toHaveURL(conversation.path);
});

test("selects a message's text with the mouse", async ({ page, conversation }) => {
  await page.goto(conversation.path);

  await getMessage(page, FIRST_MESSAGE)
    .getByText(FIRST_MESSAGE)
    .dblclick({ position: { x: 10, y: 10 } });

  expect(await page.evaluate(() => String(document.getSelection()))).toBe('From');
});
