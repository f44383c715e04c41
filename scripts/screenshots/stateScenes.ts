import type { Page, Route } from '@playwright/test';

import { pressButtons, type Scene } from './scene';
import type { SceneData } from './sceneData';

const API_PATTERN = '**/api/**';

function failRequest(route: Route): Promise<void> {
  const error = { code: 'INTERNAL_ERROR', message: 'Simulated failure' };
  return route.fulfill({ status: 500, json: { error } });
}

async function disconnectNetwork(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await page.getByRole('alert').filter({ hasText: "You're offline" }).first().waitFor();
}

function listNetworkStates(name: string, path: string): Scene[] {
  const scene = { user: 'sam', path } as const;
  return [
    {
      ...scene,
      name: `loading-${name}`,
      isLoading: true,
      prepare: page => page.route(API_PATTERN, () => {}),
    },
    {
      ...scene,
      name: `error-${name}`,
      prepare: page => page.route(API_PATTERN, failRequest),
      interact: page => page.getByRole('button', { name: 'Try again' }).last().waitFor(),
    },
    { ...scene, name: `offline-${name}`, interact: disconnectNetwork },
  ];
}

/** Loading, error, offline and empty states, and content that strains the layout. */
export function listStateScenes({ paths }: SceneData): Scene[] {
  return [
    ...listNetworkStates('suggestions', paths.capture),
    ...listNetworkStates('discover', '/discover'),
    ...listNetworkStates('chats', '/chats'),
    ...listNetworkStates('chat', paths.chat),
    ...listNetworkStates('channel', paths.channel),
    ...listNetworkStates('post-discussion', paths.post),
    ...listNetworkStates('profile', '/profile'),
    {
      name: 'error-camera-permission',
      user: 'sam',
      path: '/',
      prepare: page => page.context().clearPermissions(),
    },
    {
      name: 'error-photo-reading',
      user: 'sam',
      path: '/',
      prepare: page => page.route('**/api/captures', failRequest),
      interact: page => pressButtons(page, 'Take photo'),
    },
    {
      name: 'error-username',
      path: '/start',
      interact: page => page.getByRole('textbox').fill('mira'),
    },
    { name: 'error-invite', user: 'sam', path: `/invite/${'0'.repeat(22)}` },
    { name: 'error-shared-profile', user: 'sam', path: '/u/ines' },

    { name: 'empty-suggestions', user: 'sam', path: paths.unmatchedCapture },
    { name: 'empty-labels', user: 'sam', path: paths.unlabeledCapture },
    { name: 'empty-recent-captures', user: 'newcomer', path: '/captures' },
    {
      name: 'empty-search',
      user: 'newcomer',
      path: '/discover',
      interact: page => page.getByRole('textbox').fill('origami'),
    },
    { name: 'empty-chats', user: 'newcomer', path: '/chats' },
    { name: 'empty-dm-requests', user: 'newcomer', path: '/requests' },
    { name: 'empty-chat', user: 'longNamed', path: paths.emptyChat },
    { name: 'empty-channel', user: 'longNamed', path: paths.emptyChannel },
    { name: 'empty-followers', user: 'longNamed', path: `${paths.emptyChannel}/followers` },
    { name: 'empty-profile', user: 'newcomer', path: '/profile' },
    { name: 'empty-blocked-users', user: 'newcomer', path: '/profile/blocked' },

    { name: 'long-chats', user: 'longNamed', path: '/chats' },
    { name: 'long-dm-requests', user: 'longNamed', path: '/requests' },
    { name: 'long-message', user: 'longNamed', path: paths.longChat },
    { name: 'long-thread-emoji-rtl', user: 'longNamed', path: paths.longThread },
    { name: 'long-chat-settings', user: 'longNamed', path: `${paths.longChat}/settings` },
    { name: 'long-members', user: 'longNamed', path: `${paths.longChat}/members` },
    { name: 'long-invite', user: 'newcomer', path: paths.longInvite },
    { name: 'long-channel', user: 'longNamed', path: paths.longChannel },
    { name: 'long-post-discussion', user: 'longNamed', path: paths.longPost },
    { name: 'long-profile', user: 'longNamed', path: '/profile' },
  ];
}
