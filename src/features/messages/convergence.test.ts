import { REACTION_EMOJIS, type Message } from '@samesky/contract';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import { getUserRoom } from '../../../backend/src/realtime/rooms';
import { createFakeAdapters } from '../../../dev/fakes/app/createFakeAdapters';
import { setUpTestBackend } from '../../../test/backend/testBackend';
import { connectTestSocket } from '../../../test/backend/testSocket';
import { createTestChat, createTestMember } from '../../../test/factories/chats';
import { trySendMessage } from '../../../test/factories/messages';
import { createTestUser } from '../../../test/factories/users';
import { startMessagingClient } from '../../../test/fake-socket-server/messagingClient';

const SEED = 20270108;
const RUN_COUNT = 30;
const FINAL_TEXT = 'Final message';

const backend = setUpTestBackend('memory');

const ACTION_WEIGHTS = {
  send: 4,
  reply: 3,
  delete: 2,
  react: 4,
  disconnect: 1,
  connect: 2,
  repeatFrame: 5,
};
type Action = keyof typeof ACTION_WEIGHTS;

interface Step {
  action: Action;
  /** Whether the client's own user acts, or the chat's admin. */
  isOwn: boolean;
  /** Selects a message or a frame, modulo their number. */
  targetIndex: number;
  emoji: string | null;
}

const stepArbitrary = fc.record<Step>({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action as Action),
      weight,
    })),
  ),
  isOwn: fc.boolean(),
  targetIndex: fc.nat(50),
  emoji: fc.constantFrom(null, ...REACTION_EMOJIS.slice(0, 3)),
});

/** A reply whose root was deleted first is refused, and stays in the chat as a failed row. */
function isTopLevel({ parentId }: { parentId: string | null }) {
  return parentId === null;
}

async function startScenario() {
  const admin = await createTestUser(backend);
  const chat = await createTestChat(admin);
  const user = await createTestMember(backend, chat);
  const adminSocket = await connectTestSocket(admin);
  const client = await startMessagingClient(createFakeAdapters(backend.url), user, chat);
  const userRoom = backend.context.io.to(getUserRoom(user.id));

  // A frame can repeat only on the connection that carried it.
  let frames: Parameters<typeof userRoom.emit>[] = [];
  client.socket.onAny((name, payload) => frames.push([name, payload]));
  client.socket.on('disconnect', () => (frames = []));

  async function fetchMessages(): Promise<Message[]> {
    return (await user.get(`/chats/${chat.id}/messages`, { limit: 100 })).body.items.reverse();
  }

  function sendText(isOwn: boolean, text: string, parentId: string | null = null) {
    return isOwn
      ? client.sendMessage(text, { parentId })
      : trySendMessage(adminSocket, { chatId: chat.id, text, parentId });
  }

  /** Does not wait for the client, so that steps overlap with its sends and fetches. */
  async function runStep({ action, isOwn, targetIndex, emoji }: Step, text: string) {
    if (action === 'send') return sendText(isOwn, text);
    if (action === 'disconnect') return client.socket.disconnect();
    if (action === 'connect') return client.socket.active || client.socket.connect();
    if (action === 'repeatFrame') {
      const frame = frames[targetIndex % frames.length];
      return frame && userRoom.emit(...frame);
    }

    const messages = await fetchMessages();
    const target = messages[targetIndex % messages.length];
    if (!target) return;
    if (action === 'reply') return sendText(isOwn, text, target.id);
    if (action === 'delete') return admin.delete(`/messages/${target.id}`);
    const actor = isOwn ? user : admin;
    const reactionPath = `/messages/${target.id}/reaction`;
    return emoji ? actor.put(reactionPath, { emoji }) : actor.delete(reactionPath);
  }

  /** Once the final message has arrived, so has every frame before it. */
  async function waitUntilSettled() {
    if (!client.socket.active) client.socket.connect();
    await client.sendMessage(FINAL_TEXT);
    await waitFor(() =>
      expect(client.outbox.getState().entries.map(({ text }) => text)).not.toContain(FINAL_TEXT),
    );
    await client.waitUntilSynced();
  }

  function stopScenario() {
    client.unmount();
    adminSocket.socket.disconnect();
  }

  return { client, fetchMessages, runStep, stopScenario, waitUntilSettled };
}

it('ends equal to a fresh fetch after any interleaving of changes and connection faults', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
    async steps => {
      const { client, fetchMessages, runStep, stopScenario, waitUntilSettled } =
        await startScenario();

      for (const [stepIndex, step] of steps.entries()) await runStep(step, `Step ${stepIndex}`);
      await waitUntilSettled();

      const expectedMessages = await fetchMessages();
      await waitFor(() => expect(client.getRows().filter(isTopLevel)).toEqual(expectedMessages));
      stopScenario();
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
