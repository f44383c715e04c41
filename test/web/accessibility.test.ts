import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { linkPaths } from '@samesky/contract';

import { createTestChannel, createTestPost } from '../factories/channels';
import { FIRST_MESSAGE, SIGNED_OUT, test } from './support/fixtures';
import { getButton, getMessage, getTextbox } from './support/interactions';

async function findSeriousViolations(page: Page): Promise<string[]> {
  // The legacy mode saves a second page, which axe needs only for frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test.describe('signed out', () => {
  test.use(SIGNED_OUT);

  test('Welcome has no serious violation', async ({ page }) => {
    await page.goto('/');
    await getButton(page, 'Start').waitFor();

    expect(await findSeriousViolations(page)).toEqual([]);
  });
});

test('the tabs have no serious violation', async ({ page }) => {
  await page.goto('/chats');

  for (const { name, buttonName } of [
    { name: 'Chats', buttonName: 'Open the camera' },
    { name: 'Discover', buttonName: 'Turn on location' },
    { name: 'Selfie', buttonName: "I'm 18 or older" },
    { name: 'Profile', buttonName: 'Find chats and channels' },
  ]) {
    await page.getByRole('tab', { name }).click();
    await getButton(page, buttonName).waitFor();
    expect.soft(await findSeriousViolations(page), name).toEqual([]);
  }
});

test('the screens from the camera to a new chat have no serious violation', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Take photo').waitFor();
  expect.soft(await findSeriousViolations(page), 'Camera').toEqual([]);

  await getButton(page, 'Take photo').click();
  await getButton(page, 'Create chat for this topic').waitFor();
  expect.soft(await findSeriousViolations(page), 'Suggestions').toEqual([]);

  await getButton(page, 'Create chat for this topic').click();
  await getTextbox(page, 'Name').waitFor();
  expect.soft(await findSeriousViolations(page), 'Chat editor').toEqual([]);
});

test('the list, a conversation and a thread have no serious violation', async ({
  page,
  conversation,
}) => {
  await page.goto(conversation.threadPath);
  await expect(getMessage(page, FIRST_MESSAGE)).toHaveCount(2);

  expect(await findSeriousViolations(page)).toEqual([]);
});

test('a channel and a post discussion have no serious violation', async ({ page, user }) => {
  const channel = await createTestChannel(user);
  await createTestPost(user, channel);
  await page.goto(linkPaths.channel(channel.id));
  await getButton(page, 'Start the discussion').click();
  await getTextbox(page, 'Add a comment').waitFor();

  expect(await findSeriousViolations(page)).toEqual([]);
});
