import { randomBytes } from 'node:crypto';
import path from 'node:path';

import { test as base, expect } from '@playwright/test';
import { linkPaths, type Chat } from '@samesky/contract';

import { startBackendProcess, type BackendProcess } from '../../../bench/support/backendProcess';
import { runCleanups } from '../../../bench/support/cleanups';
import { createTemporaryDatabase } from '../../../bench/support/temporaryDatabase';
import { connectTestSocket } from '../../backend/testSocket';
import { createTestChat, joinTestChat } from '../../factories/chats';
import { sendTestMessage } from '../../factories/messages';
import { createTestUser, type TestUser } from '../../factories/users';
import { createLaunchOptions } from './chromium';
import { drawSunset } from './drawSunset';
import { createStorageState } from './storageState';

export const FIRST_MESSAGE = 'From the end of the pier';

/** A private chat, "Harbour sunsets", in which `friend` has sent `FIRST_MESSAGE` to `user`. */
interface Conversation {
  chat: Chat;
  friend: TestUser;
  path: string;
  threadPath: string;
  sendAsFriend(text: string): Promise<string>;
}

interface TestFixtures {
  /** The browser is signed in as this user, unless the test uses `SIGNED_OUT`. */
  user: TestUser;
  conversation: Conversation;
}

export const SIGNED_OUT = { storageState: { cookies: [], origins: [] } };

/** The tests of one worker share a database. */
function createUniqueUser(backend: BackendProcess) {
  return createTestUser(backend, `user_${randomBytes(4).toString('hex')}`);
}

export const test = base.extend<TestFixtures, { backend: BackendProcess }>({
  launchOptions: async ({ launchOptions }, use, { project, workerIndex }) => {
    const cameraDirectory = path.join(project.outputDir, `camera-${workerIndex}`);
    await use({
      ...launchOptions,
      ...(await createLaunchOptions(await drawSunset(), cameraDirectory)),
    });
  },

  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      try {
        const { databaseUrl } = await createTemporaryDatabase();
        await use(await startBackendProcess(databaseUrl));
      } finally {
        await runCleanups();
      }
    },
    { scope: 'worker' },
  ],

  baseURL: ({ backend }, use) => use(backend.url),
  user: async ({ backend }, use) => use(await createUniqueUser(backend)),
  storageState: ({ user }, use) => use(createStorageState(user)),

  conversation: async ({ backend, user }, use) => {
    const friend = await createUniqueUser(backend);
    const chat = await createTestChat(friend, { privacy: 'private' });
    await joinTestChat(user, chat);
    const friendSocket = await connectTestSocket(friend);
    const sendAsFriend = (text: string) => sendTestMessage(friendSocket, { chatId: chat.id, text });
    const threadPath = linkPaths.thread(chat.id, await sendAsFriend(FIRST_MESSAGE));

    await use({ chat, friend, path: linkPaths.chat(chat.id), threadPath, sendAsFriend });
    friendSocket.socket.disconnect();
  },

  // Every test that opens a page fails on a console error.
  context: async ({ context }, use) => {
    const errors: string[] = [];
    context.on('weberror', webError => errors.push(String(webError.error())));
    context.on('console', message => {
      if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
    });
    // Chromium does not log a violation whose exception the script catches.
    await context.addInitScript(() => {
      document.addEventListener('securitypolicyviolation', event =>
        console.error(`${event.violatedDirective} blocked ${event.blockedURI}`),
      );
    });

    await use(context);
    expect(errors).toEqual([]);
  },
});
