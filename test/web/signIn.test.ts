import { expect, type Page } from '@playwright/test';

import type { BackendProcess } from '../../bench/support/backendProcess';
import { connectTestSocket } from '../backend/testSocket';
import type { TestUser } from '../factories/users';
import { FIRST_MESSAGE, SIGNED_OUT, test } from './support/fixtures';
import { getButton, getHeading, getMessage, getTextbox } from './support/interactions';

test.use({ ...SIGNED_OUT, permissions: [] });

/** Adds an address as the user's phone would, and resolves to it. */
async function addEmail({ mailServer }: BackendProcess, user: TestUser): Promise<string> {
  const email = `${user.username}@samesky.test`;
  const code = mailServer.waitForCode();
  await user.post('/email/code', { email }).expect(204);
  await user.post('/email/verify', { email, code: await code }).expect(200);
  return email;
}

async function signIn(page: Page, { mailServer }: BackendProcess, email: string): Promise<void> {
  await getButton(page, 'I have an account').click();
  await getTextbox(page, 'Email').fill(email);
  const code = mailServer.waitForCode();
  await getButton(page, 'Send code').click();
  await getTextbox(page, '6-digit code').fill(await code);
}

test('continues a conversation live after signing in to an account from another device', async ({
  page,
  backend,
  user,
  conversation,
}) => {
  const email = await addEmail(backend, user);
  const friendSocket = await connectTestSocket(conversation.friend);
  await page.goto('/');

  await signIn(page, backend, email);
  await page.waitForURL('/');
  await page.getByRole('tab', { name: 'Chats' }).click();
  await getButton(page, 'Harbour sunsets').click();
  await getMessage(page, FIRST_MESSAGE).waitFor();
  await conversation.sendAsFriend('Are you at your desk?');
  await getTextbox(page, 'Message').fill('Just sat down');
  await getButton(page, 'Send').click();

  await expect(getMessage(page, 'Are you at your desk?')).toBeVisible();
  await expect
    .poll(() => JSON.stringify(friendSocket.getEvents('message.new')))
    .toContain('Just sat down');
});

test('opens a chat URL once the user has signed in', async ({
  page,
  backend,
  user,
  conversation,
}) => {
  const email = await addEmail(backend, user);
  await page.goto(conversation.path);

  await signIn(page, backend, email);

  await expect(getMessage(page, FIRST_MESSAGE)).toBeVisible();
});

test('shows an invite without an account and offers the app', async ({ page, conversation }) => {
  const { inviteToken } = conversation.chat;

  await page.goto(`/invite/${inviteToken}`);

  await expect(getHeading(page, 'Harbour sunsets')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open in Samesky' })).toHaveAttribute(
    'href',
    `samesky://invite/${inviteToken}`,
  );
});

test('shows a shared profile without an account and offers the app', async ({ page, user }) => {
  await user.patch('/me', { profileShared: true }).expect(200);

  await page.goto(`/u/${user.username}`);

  await expect(getHeading(page, user.username)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open in Samesky' })).toHaveAttribute(
    'href',
    `samesky://u/${user.username}`,
  );
});
