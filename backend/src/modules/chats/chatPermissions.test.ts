import type { Acknowledgement, ChatType, ErrorCode, Privacy, Role } from '@samesky/contract';
import type { Response } from 'supertest';

import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket, type TestSocket } from '../../../../test/backend/testSocket';
import { createTestGroup, joinTestChat, setTestRole } from '../../../../test/factories/chats';
import { sendTestMessage, trySendMessage } from '../../../../test/factories/messages';
import { createTestUser, type TestUser } from '../../../../test/factories/users';

/** `guest` has not joined a public chat, `outsider` has not joined a private one. */
type ActorKind = Role | 'guest' | 'outsider' | 'banned';
type Outcome = 'ok' | ErrorCode;

interface Scenario {
  actor: TestUser;
  connection: TestSocket;
  chatId: string;
  /** A message and a member, neither of them the actor's. */
  messageId: string;
  memberId: string;
}

async function getHttpOutcome(request: PromiseLike<Response>): Promise<Outcome> {
  const response = await request;
  return response.ok ? 'ok' : response.body.error.code;
}

async function getEventOutcome(emission: Promise<Acknowledgement>): Promise<Outcome> {
  const acknowledgement = await emission;
  return acknowledgement.ok ? 'ok' : acknowledgement.error.code;
}

async function getSendOutcome(
  { connection, chatId }: Scenario,
  parentId?: string,
): Promise<Outcome> {
  const event = await trySendMessage(connection, { chatId, parentId });
  return event.status === 'sent' ? 'ok' : event.error.code;
}

/** Run in this order on one chat, so no action may destroy what a later one needs. */
const ACTIONS = {
  getChat: ({ actor, chatId }) => getHttpOutcome(actor.get(`/chats/${chatId}`)),
  listMessages: ({ actor, chatId }) => getHttpOutcome(actor.get(`/chats/${chatId}/messages`)),
  subscribeToChat: ({ connection, chatId }) =>
    getEventOutcome(connection.socket.emitWithAck('chat.subscribe', { chatId })),
  postMessage: scenario => getSendOutcome(scenario),
  replyInThread: scenario => getSendOutcome(scenario, scenario.messageId),
  markRead: ({ connection, chatId, messageId }) =>
    getEventOutcome(connection.socket.emitWithAck('message.read', { chatId, messageId })),
  setReaction: ({ actor, messageId }) =>
    getHttpOutcome(actor.put(`/messages/${messageId}/reaction`, { emoji: '👍' })),
  deleteMessage: ({ actor, messageId }) => getHttpOutcome(actor.delete(`/messages/${messageId}`)),
  listMembers: ({ actor, chatId }) => getHttpOutcome(actor.get(`/chats/${chatId}/members`)),
  muteChat: ({ actor, chatId }) => getHttpOutcome(actor.put(`/chats/${chatId}/mute`)),
  updateChat: ({ actor, chatId }) =>
    getHttpOutcome(actor.patch(`/chats/${chatId}`, { name: 'Pier' })),
  regenerateToken: ({ actor, chatId }) =>
    getHttpOutcome(actor.post(`/chats/${chatId}/invite-token`)),
  changeRole: ({ actor, chatId, memberId }) =>
    getHttpOutcome(actor.patch(`/chats/${chatId}/members/${memberId}`, { role: 'admin' })),
  promoteSelf: ({ actor, chatId }) =>
    getHttpOutcome(actor.patch(`/chats/${chatId}/members/${actor.id}`, { role: 'admin' })),
  removeMember: ({ actor, chatId, memberId }) =>
    getHttpOutcome(actor.delete(`/chats/${chatId}/members/${memberId}?ban=true`)),
  listBans: ({ actor, chatId }) => getHttpOutcome(actor.get(`/chats/${chatId}/bans`)),
  liftBan: ({ actor, chatId, memberId }) =>
    getHttpOutcome(actor.delete(`/chats/${chatId}/bans/${memberId}`)),
  deleteChat: ({ actor, chatId }) => getHttpOutcome(actor.delete(`/chats/${chatId}`)),
} satisfies Record<string, (scenario: Scenario) => Promise<Outcome>>;

type Action = keyof typeof ACTIONS;

const ALL_ACTIONS = Object.keys(ACTIONS) as Action[];
const READER_ACTIONS: Action[] = ['getChat', 'listMessages', 'subscribeToChat', 'markRead'];
const MEMBER_ACTIONS: Action[] = [...READER_ACTIONS, 'setReaction', 'listMembers', 'muteChat'];
const WRITER_ACTIONS: Action[] = [...MEMBER_ACTIONS, 'postMessage', 'replyInThread'];

/** Each row has the allowed actions, then the codes with which all others are refused. */
const PERMISSION_TABLE: [ActorKind, ChatType, Action[], ErrorCode[]][] = [
  ['admin', 'regular', ALL_ACTIONS, []],
  ['admin', 'interview', ALL_ACTIONS, []],
  ['publisher', 'regular', WRITER_ACTIONS, ['ADMIN_REQUIRED']],
  ['publisher', 'interview', WRITER_ACTIONS, ['ADMIN_REQUIRED']],
  ['subscriber', 'regular', [...MEMBER_ACTIONS, 'replyInThread'], ['ADMIN_REQUIRED', 'READ_ONLY']],
  ['subscriber', 'interview', MEMBER_ACTIONS, ['ADMIN_REQUIRED', 'READ_ONLY']],
  ['guest', 'regular', READER_ACTIONS, ['ADMIN_REQUIRED', 'NOT_A_MEMBER']],
  ['guest', 'interview', READER_ACTIONS, ['ADMIN_REQUIRED', 'NOT_A_MEMBER']],
  ['outsider', 'regular', [], ['CHAT_NOT_FOUND', 'MESSAGE_NOT_FOUND']],
  ['outsider', 'interview', [], ['CHAT_NOT_FOUND', 'MESSAGE_NOT_FOUND']],
  ['banned', 'regular', [], ['BANNED', 'MESSAGE_NOT_FOUND']],
  ['banned', 'interview', [], ['BANNED', 'MESSAGE_NOT_FOUND']],
];

describe.each(STORES)('chat permissions on %s', store => {
  const backend = setUpTestBackend(store);

  async function createScenario(actorKind: ActorKind, type: ChatType): Promise<Scenario> {
    const privacy: Privacy = actorKind === 'outsider' ? 'private' : 'public';
    const { admin, chat, member } = await createTestGroup(backend, { type, privacy });
    const actor = await createTestUser(backend);
    if (actorKind === 'banned') {
      await joinTestChat(actor, chat);
      await admin.delete(`/chats/${chat.id}/members/${actor.id}?ban=true`).expect(204);
    } else if (actorKind !== 'guest' && actorKind !== 'outsider') {
      await joinTestChat(actor, chat);
      await setTestRole(admin, chat, actor, actorKind);
    }
    return {
      actor,
      connection: await connectTestSocket(actor),
      chatId: chat.id,
      messageId: await sendTestMessage(await connectTestSocket(admin), { chatId: chat.id }),
      memberId: member.id,
    };
  }

  it.each(PERMISSION_TABLE)(
    'allows exactly the listed actions: %s, %s chat',
    async (actorKind, type, expectedActions, expectedCodes) => {
      const scenario = await createScenario(actorKind, type);

      const allowedActions = new Set<Action>();
      const refusalCodes = new Set<ErrorCode>();
      for (const action of ALL_ACTIONS) {
        const outcome = await ACTIONS[action](scenario);
        if (outcome === 'ok') allowedActions.add(action);
        else refusalCodes.add(outcome);
      }

      expect(allowedActions).toEqual(new Set(expectedActions));
      expect(refusalCodes).toEqual(new Set(expectedCodes));
    },
  );
});
