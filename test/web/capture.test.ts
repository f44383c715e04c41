import { expect } from '@playwright/test';

import { createTestChat } from '../factories/chats';
import { test } from './support/fixtures';
import { dropFile, getButton } from './support/interactions';

test('suggests a sunset chat for the sunset in front of the camera', async ({
  page,
  conversation,
}) => {
  await createTestChat(conversation.friend, { name: 'Evening skies', topicLabels: ['sunset'] });
  await page.goto('/');

  await getButton(page, 'Take photo').click();

  await expect(getButton(page, 'Join Evening skies')).toBeVisible();
});

test('reads a photo that is dropped on the Camera tab', async ({ page }) => {
  await page.goto('/');

  await dropFile(getButton(page, 'Take photo'));

  await expect(getButton(page, 'Remove sunset')).toBeVisible();
});
