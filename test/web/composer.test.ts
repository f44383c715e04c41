import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { dropFile, getMessage, getTextbox, pastePhoto } from './support/interactions';

test('breaks the line on Shift+Enter and sends on Enter', async ({ page, conversation }) => {
  await page.goto(conversation.path);
  await expect(getTextbox(page, 'Message')).toBeFocused();

  await page.keyboard.type('One');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('Two');
  await page.keyboard.press('Enter');

  await expect(getMessage(page, 'One')).toHaveText(/One\nTwo/);
  await expect(getTextbox(page, 'Message')).toHaveValue('');
});

test('does not send on the Enter that confirms an input method', async ({
  page,
  context,
  conversation,
}) => {
  await page.goto(conversation.path);
  await getTextbox(page, 'Message').focus();
  const session = await context.newCDPSession(page);
  await session.send('Input.imeSetComposition', {
    text: 'そら',
    selectionStart: 2,
    selectionEnd: 2,
  });

  await session.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter' });

  await expect(getTextbox(page, 'Message')).toHaveValue('そら');
});

test('sends a pasted photo', async ({ page, conversation }) => {
  await page.goto(conversation.path);

  await pastePhoto(getTextbox(page, 'Message'));
  await getTextbox(page, 'Add a caption').fill('My view');
  await page.keyboard.press('Enter');

  await expect(getMessage(page, 'My view').locator('img[src*="/api/images/"]')).toBeAttached();
});

test('attaches a dropped photo only in the pane that received it', async ({
  page,
  conversation,
}) => {
  await page.goto(conversation.threadPath);

  await dropFile(getTextbox(page, 'Message'));

  await expect(page.getByRole('main').getByText('Photo attached')).toBeVisible();
  await expect(getTextbox(page, 'Reply')).toBeVisible();
});

test('explains that a dropped document is not a photo', async ({ page, conversation }) => {
  await page.goto(conversation.path);

  await dropFile(getTextbox(page, 'Message'), 'application/pdf');

  await expect(page.getByText("That file isn't a photo.")).toBeVisible();
});
