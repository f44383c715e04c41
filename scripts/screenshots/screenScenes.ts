import type { Page } from '@playwright/test';

import { pressButtons, type Scene } from './scene';
import type { SceneData } from './sceneData';

async function requestEmailCode(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill('robin@samesky.test');
  await pressButtons(page, 'Send code');
  await page.getByText('Check your email').waitFor();
}

function openMessageActions(page: Page): Promise<void> {
  return page.getByTestId('message').filter({ hasText: 'Ten more' }).click({ button: 'right' });
}

/** Every screen and sheet, with ordinary content. */
export function listScreenScenes({ paths }: SceneData): Scene[] {
  return [
    { name: 'welcome', path: '/' },
    { name: 'username', path: '/start' },
    { name: 'email-address', path: '/email' },
    { name: 'email-code', path: '/email', interact: requestEmailCode },
    { name: 'invite-signed-out', path: paths.invite },
    { name: 'shared-profile-signed-out', path: '/u/mira' },

    { name: 'camera', user: 'sam', path: '/' },
    {
      name: 'suggestions',
      user: 'sam',
      path: '/',
      interact: async page => {
        await pressButtons(page, 'Take photo');
        await page.getByText('Looks like').waitFor();
      },
    },
    { name: 'suggestions-reopened', user: 'sam', path: paths.capture },
    { name: 'recent-captures', user: 'sam', path: '/captures' },

    { name: 'discover', user: 'sam', path: '/discover' },
    {
      name: 'discover-search',
      user: 'sam',
      path: '/discover',
      interact: page => page.getByRole('textbox').fill('sunset'),
    },
    { name: 'nearby-map', user: 'sam', path: '/discover/map' },
    { name: 'all-channels', user: 'sam', path: '/discover/channels' },

    { name: 'chats', user: 'sam', path: '/chats' },
    {
      name: 'create-sheet',
      user: 'sam',
      path: '/chats',
      interact: page => pressButtons(page, 'New chat or channel'),
    },
    { name: 'dm-requests', user: 'sam', path: '/requests' },
    { name: 'chat', user: 'sam', path: paths.chat },
    { name: 'chat-guest', user: 'newcomer', path: paths.chat },
    { name: 'chat-interview', user: 'sam', path: paths.interview },
    { name: 'chat-direct', user: 'sam', path: paths.directChat },
    { name: 'message-actions', user: 'sam', path: paths.chat, interact: openMessageActions },
    {
      name: 'photo-viewer',
      user: 'sam',
      path: paths.chat,
      interact: page => page.getByText('From the end of the pier').click(),
    },
    {
      name: 'user-sheet',
      user: 'sam',
      path: paths.chat,
      interact: page => pressButtons(page, 'About tomas_k'),
    },
    {
      name: 'report-sheet',
      user: 'sam',
      path: paths.chat,
      interact: page => pressButtons(page, 'About tomas_k', 'Report'),
    },
    { name: 'thread', user: 'sam', path: paths.thread },
    { name: 'chat-editor', user: 'sam', path: '/chat-editor?topic=sunset' },
    {
      name: 'topic-picker',
      user: 'sam',
      path: '/chat-editor',
      interact: page => pressButtons(page, 'Add topic'),
    },
    { name: 'chat-settings', user: 'mira', path: `${paths.chat}/settings` },
    {
      name: 'invite-qr-code',
      user: 'mira',
      path: `${paths.chat}/settings`,
      interact: page => pressButtons(page, 'Show QR code'),
    },
    {
      name: 'confirmation',
      user: 'mira',
      path: `${paths.chat}/settings`,
      interact: page => pressButtons(page, 'Delete chat'),
    },
    { name: 'members', user: 'mira', path: `${paths.chat}/members` },
    { name: 'invite', user: 'newcomer', path: paths.invite },

    { name: 'channel', user: 'sam', path: paths.channel },
    { name: 'channel-owner', user: 'ines', path: paths.channel },
    {
      name: 'post-discussion',
      user: 'sam',
      path: paths.channel,
      interact: page => page.getByRole('button', { name: /\d comments/ }).click(),
    },
    { name: 'post-discussion-guest', user: 'newcomer', path: paths.post },
    { name: 'post-editor', user: 'ines', path: `${paths.channel}/post-editor` },
    { name: 'channel-editor', user: 'sam', path: '/channel-editor' },
    { name: 'channel-settings', user: 'ines', path: `${paths.channel}/settings` },
    { name: 'followers', user: 'ines', path: `${paths.channel}/followers` },

    { name: 'selfie-intro', user: 'newcomer', path: '/selfie' },
    { name: 'selfie-camera', user: 'adult', path: '/selfie' },
    {
      name: 'selfie-review',
      user: 'adult',
      path: '/selfie',
      interact: page => pressButtons(page, 'Take selfie'),
    },
    {
      name: 'selfie-queue',
      isLoading: true,
      user: 'adult',
      path: '/selfie',
      interact: async page => {
        await pressButtons(page, 'Take selfie', 'Find someone');
        await page.getByText('Looking for someone').waitFor();
      },
    },
    { name: 'selfie-room', user: 'matched', path: paths.selfieRoom },

    { name: 'profile', user: 'sam', path: '/profile' },
    { name: 'shared-profile', user: 'sam', path: '/u/mira' },
    { name: 'add-email', user: 'newcomer', path: '/email' },
    { name: 'devices', user: 'sam', path: '/profile/devices' },
    { name: 'community-rules', user: 'sam', path: '/rules' },
    { name: 'privacy', user: 'sam', path: '/privacy' },
  ];
}
