import { expect, type Page } from '@playwright/test';

import { listTestMessages } from '../factories/messages';
import { FIRST_MESSAGE, test } from './support/fixtures';
import { getMessage, getTextbox } from './support/interactions';

async function queueMessage(page: Page, text: string): Promise<void> {
  await getTextbox(page, 'Message').fill(text);
  await page.keyboard.press('Enter');
  await expect(getMessage(page, text)).toContainText('Sending');
}

test('delivers the queued messages of two tabs once, although one tab has closed', async ({
  page,
  context,
  conversation,
}) => {
  let isSocketBlocked = true;
  await context.routeWebSocket(/socket\.io/, async socket => {
    if (isSocketBlocked) await socket.close();
    else socket.connectToServer();
  });
  const secondPage = await context.newPage();
  await page.goto(conversation.path);
  await secondPage.goto(conversation.path);
  await queueMessage(page, 'From the first tab');
  await queueMessage(secondPage, 'From the second tab');
  await secondPage.close();

  isSocketBlocked = false;
  await page.evaluate(() => window.dispatchEvent(new Event('online')));

  await expect(getMessage(page, 'From the second tab')).not.toContainText('Sending');
  const messages = await listTestMessages(conversation.friend, conversation.chat.id);
  expect(messages.map(({ text }) => text).sort()).toEqual([
    FIRST_MESSAGE,
    'From the first tab',
    'From the second tab',
  ]);
});
