import { expect, type Page } from '@playwright/test';
import { linkPaths } from '@samesky/contract';

import { connectTestSocket } from '../backend/testSocket';
import { createTestDm } from '../factories/dmRequests';
import { sendTestMessage } from '../factories/messages';
import { test } from './support/fixtures';
import { getButton, getMessage } from './support/interactions';

declare const shownNotifications: Notification[];

/** Runs in the page. A test cannot reach the system's notification centre. */
function recordNotifications(): void {
  class RecordedNotification extends Notification {
    constructor(title: string, options?: NotificationOptions) {
      super(title, options);
      shownNotifications.push(this);
    }
  }
  Object.assign(window, { shownNotifications: [], Notification: RecordedNotification });
}

/** Resolves once the browser has connected and registered for notifications. */
async function openWithNotifications(page: Page, path: string): Promise<void> {
  await page.addInitScript(recordNotifications);
  await Promise.all([page.waitForResponse(/\/api\/notifications/), page.goto(path)]);
}

function waitForNotification(page: Page, text: string) {
  return page.waitForFunction(
    expected => shownNotifications.find(({ body }) => body.includes(expected)),
    text,
  );
}

test('counts unread messages in the title', async ({ page, conversation }) => {
  await page.goto('/chats');
  await getButton(page, 'Harbour sunsets').waitFor();

  await conversation.sendAsFriend('Look west');

  await expect(page).toHaveTitle('(2) Samesky');
});

test('marks a conversation read while its thread is open', async ({ page, conversation }) => {
  await page.goto(conversation.threadPath);

  await conversation.sendAsFriend('Look west');

  await expect(getButton(page, 'Look west')).toBeVisible();
  await expect(page).toHaveTitle('Samesky');
});

test("opens the chat from a direct message's notification", async ({
  page,
  user,
  conversation: { friend },
}) => {
  const chatId = await createTestDm(user, friend);
  await openWithNotifications(page, '/profile');
  await sendTestMessage(await connectTestSocket(friend), { chatId, text: 'Look west' });
  const notification = await waitForNotification(page, 'Look west');

  await notification.evaluate(target => target?.dispatchEvent(new Event('click')));

  await expect(getMessage(page, 'Look west')).toBeVisible();
});

test('shows no notification for a chat that is open beside its thread', async ({
  page,
  user,
  conversation,
}) => {
  const friendSocket = await connectTestSocket(conversation.friend);
  const chatId = await createTestDm(user, conversation.friend);
  const userSocket = await connectTestSocket(user);
  const rootId = await sendTestMessage(userSocket, { chatId });
  const parentId = await sendTestMessage(userSocket, { chatId: conversation.chat.id });
  await openWithNotifications(page, linkPaths.thread(chatId, rootId));

  await sendTestMessage(friendSocket, { chatId, text: 'In view' });
  await userSocket.waitForEvent('notification.new');
  await sendTestMessage(friendSocket, {
    chatId: conversation.chat.id,
    parentId,
    text: 'Elsewhere',
  });

  await waitForNotification(page, 'Elsewhere');
  expect(
    await page.evaluate(() => shownNotifications.map(({ body }) => body).join()),
  ).not.toContain('In view');
});
