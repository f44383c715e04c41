import { expect } from '@playwright/test';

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
  await page.addInitScript(recordNotifications);
  const registration = page.waitForResponse(/\/api\/notifications/);
  await page.goto('/profile');
  await registration;
  await sendTestMessage(await connectTestSocket(friend), { chatId, text: 'Look west' });
  const notification = await page.waitForFunction(() => shownNotifications.at(-1));

  await notification.evaluate(target => target?.dispatchEvent(new Event('click')));

  await expect(getMessage(page, 'Look west')).toBeVisible();
});
