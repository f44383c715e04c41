import { expect, type BrowserContext, type Page } from '@playwright/test';

import { listTestMessages } from '../factories/messages';
import type { TestUser } from '../factories/users';
import { FIRST_MESSAGE, test } from './support/fixtures';
import { getMessage, getTextbox } from './support/interactions';

const EXPECTED_TEXTS = [FIRST_MESSAGE, 'From the first tab', 'From the second tab'];

async function queueMessage(page: Page, text: string): Promise<void> {
  await getTextbox(page, 'Message').fill(text);
  await page.keyboard.press('Enter');
  await expect(getMessage(page, text)).toContainText('Sending');
}

/** Opens `chatPath` in two tabs whose sockets cannot connect, and queues a message in each. */
async function queueInTwoTabs(context: BrowserContext, chatPath: string) {
  let isSocketBlocked = true;
  await context.routeWebSocket(/socket\.io/, async socket => {
    if (isSocketBlocked) await socket.close();
    else socket.connectToServer();
  });
  const [firstPage, secondPage] = await Promise.all([context.newPage(), context.newPage()]);
  await Promise.all([firstPage.goto(chatPath), secondPage.goto(chatPath)]);
  await queueMessage(firstPage, 'From the first tab');
  await queueMessage(secondPage, 'From the second tab');

  async function reconnectAndFlush(): Promise<void> {
    isSocketBlocked = false;
    await Promise.all(
      context.pages().map(async page => {
        // A return to the foreground skips the backoff delay.
        await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
        await expect(getMessage(page, 'tab').filter({ hasNotText: 'Sending' })).toHaveCount(2);
      }),
    );
  }

  return { secondPage, reconnectAndFlush };
}

async function listStoredTexts(user: TestUser, chatId: string) {
  return (await listTestMessages(user, chatId)).map(({ text }) => text).sort();
}

test('delivers each queued message once while two tabs send', async ({
  context,
  user,
  conversation,
}) => {
  const { reconnectAndFlush } = await queueInTwoTabs(context, conversation.path);

  await reconnectAndFlush();

  expect(await listStoredTexts(user, conversation.chat.id)).toEqual(EXPECTED_TEXTS);
});

test('delivers the queued message of a tab that has closed', async ({
  context,
  user,
  conversation,
}) => {
  const { secondPage, reconnectAndFlush } = await queueInTwoTabs(context, conversation.path);
  await secondPage.close();

  await reconnectAndFlush();

  expect(await listStoredTexts(user, conversation.chat.id)).toEqual(EXPECTED_TEXTS);
});
