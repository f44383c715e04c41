import { expect } from '@playwright/test';
import { linkPaths } from '@samesky/contract';

import { createTestChannel, createTestComment, createTestPost } from '../factories/channels';
import { createTestChat } from '../factories/chats';
import { test } from './support/fixtures';
import { getButton, getHeading, getTextbox } from './support/interactions';

test("restores the list, the conversation and the thread from a thread's URL", async ({
  page,
  conversation,
}) => {
  await page.goto(conversation.threadPath);

  await expect(page.locator('[aria-current="true"]')).toContainText('Harbour sunsets');
  await expect(getTextbox(page, 'Message')).toBeVisible();
  await expect(getTextbox(page, 'Reply')).toBeVisible();
});

test('opens a post discussion beside its channel', async ({ page, user }) => {
  const channel = await createTestChannel(user, { privacy: 'private' });
  await createTestPost(user, channel);
  await page.goto(linkPaths.channel(channel.id));

  await getButton(page, 'Start the discussion').click();

  await expect(getTextbox(page, 'Add a comment')).toBeVisible();
  await expect(getHeading(page, channel.name)).toBeVisible();
});

test('moves back and forward between conversations and tabs', async ({
  page,
  user,
  conversation,
}) => {
  await createTestChat(user, { name: 'Roof garden', privacy: 'private' });
  await page.goto(conversation.path);
  await getButton(page, 'Roof garden').click();
  await page.getByRole('tab', { name: 'Discover' }).click();
  await page.waitForURL('/discover');

  await page.goBack();
  await expect(getHeading(page, 'Roof garden')).toBeVisible();
  await page.goBack();
  await expect(getHeading(page, 'Harbour sunsets')).toBeVisible();
  await page.goForward();
  await expect(getHeading(page, 'Roof garden')).toBeVisible();
});

test('moves back after a reload', async ({ page, conversation }) => {
  await page.goto('/chats');
  await getButton(page, 'Harbour sunsets').click();
  await page.waitForURL(conversation.path);
  await page.reload();
  await getTextbox(page, 'Message').waitFor();

  await page.goBack();

  await expect(getHeading(page, 'No chat open')).toBeVisible();
});

test("keeps a form's input when the window becomes narrow", async ({ page }) => {
  await page.goto('/chat-editor');
  await getTextbox(page, 'Name').fill('Roof garden');

  await page.setViewportSize({ width: 899, height: 800 });

  await expect(page.getByRole('navigation')).toBeHidden();
  await expect(getTextbox(page, 'Name')).toHaveValue('Roof garden');
});

test('asks before the rail leaves a form with input', async ({ page }) => {
  await page.goto('/chat-editor');
  await getTextbox(page, 'Name').fill('Roof garden');

  await page.getByRole('tab', { name: 'Discover' }).click();
  await getButton(page.getByRole('dialog'), 'Discard').click();

  await expect(getHeading(page, 'Discover')).toBeVisible();
});

test('asks before Escape closes a side pane with input', async ({ page, user }) => {
  const chat = await createTestChat(user, { privacy: 'private' });
  await page.goto(`/chat-editor?chatId=${chat.id}`);
  await getTextbox(page, 'Name').fill('Roof garden');

  await page.keyboard.press('Escape', { delay: 100 });
  await getButton(page.getByRole('dialog'), 'Discard').click();

  await expect(getHeading(page, 'Chat settings')).toBeVisible();
});

test("restores the discussion from the URL of a comment's thread", async ({ page, user }) => {
  const post = await createTestPost(user, await createTestChannel(user, { privacy: 'private' }));
  const commentId = await createTestComment(user, post);

  await page.goto(linkPaths.thread(post.discussionChatId, commentId));

  await expect(getTextbox(page, 'Add a comment')).toBeVisible();
  await expect(getTextbox(page, 'Reply')).toBeVisible();
});

test('moves the keyboard focus from the rail into the selected tab', async ({ page }) => {
  await page.goto('/discover');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getHeading(page, 'Profile').waitFor();

  await page.keyboard.press('Tab');

  await expect(getButton(page, 'Add profile photo')).toBeFocused();
});
