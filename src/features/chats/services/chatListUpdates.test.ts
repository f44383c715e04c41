import { CHAT_UNREAD_MAX_COUNT, type Message } from '@samesky/contract';
import { range } from 'es-toolkit/math';

import {
  applyNewMessages,
  applyReadCursor,
  canApplyReadCursor,
  isAffectedByDeletion,
  type LiveChat,
} from './chatListUpdates';

const USER_ID = 'user';

function createMessage(sequence: number, fields: Partial<Message> = {}): Message {
  const sender = { id: 'mira', username: 'mira', avatarUrl: null };
  return {
    id: `message-${sequence}`,
    sequence,
    senderId: sender.id,
    sender,
    parentId: null,
    text: 'Hello',
    image: null,
    ...fields,
  } as Message;
}

/** As fetched with ten messages, of which the last `unreadCount` are unread. */
function createChat(unreadCount = 0): LiveChat {
  return {
    lastSequence: 10,
    lastReadSequence: 10 - unreadCount,
    unreadCount,
    lastMessage: { id: 'message-10', sequence: 10 },
  } as LiveChat;
}

function receiveMessages(chat: LiveChat, sequences: number[]): LiveChat {
  return applyNewMessages(
    chat,
    sequences.map(sequence => createMessage(sequence)),
    USER_ID,
  );
}

describe('applyNewMessages', () => {
  it('counts each message once, whatever the order and the repeats', () => {
    const chat = receiveMessages(createChat(), [12, 11, 12]);

    expect(chat).toMatchObject({ unreadCount: 2, lastMessage: { sequence: 12 } });
  });

  it('ignores a message that the fetch already counted', () => {
    expect(receiveMessages(createChat(1), [10]).unreadCount).toBe(1);
  });

  it('ignores thread replies', () => {
    const chat = createChat();

    expect(applyNewMessages(chat, [createMessage(11, { parentId: 'root' })], USER_ID)).toBe(chat);
  });

  it("previews the user's own message without counting it", () => {
    const chat = applyNewMessages(
      createChat(),
      [createMessage(11, { senderId: USER_ID })],
      USER_ID,
    );

    expect(chat).toMatchObject({ unreadCount: 0, lastMessage: { sequence: 11 } });
  });

  it('does not count a message whose read cursor arrived first', () => {
    expect(receiveMessages(applyReadCursor(createChat(), 11), [11]).unreadCount).toBe(0);
  });

  it('stops counting at the bound', () => {
    expect(receiveMessages(createChat(), range(11, 500)).unreadCount).toBe(CHAT_UNREAD_MAX_COUNT);
  });
});

describe('applyReadCursor', () => {
  it('keeps the messages that arrived after the cursor', () => {
    const chat = receiveMessages(createChat(3), [11, 14, 15]);

    expect(applyReadCursor(chat, 11).unreadCount).toBe(2);
  });

  it('ignores a cursor that moves backwards', () => {
    const chat = createChat(3);

    expect(applyReadCursor(chat, 5)).toBe(chat);
  });

  it('cannot apply a cursor that stops among the fetched unread messages', () => {
    expect(canApplyReadCursor(createChat(3), 9)).toBe(false);
  });
});

describe('isAffectedByDeletion', () => {
  it.each([
    ['the previewed message', 0, 'message-10', true],
    ['another message while some are unread', 3, 'message-9', true],
    ['another message while none is unread', 0, 'message-9', false],
    ['another message while the count is at its bound', CHAT_UNREAD_MAX_COUNT, 'message-9', false],
  ])('classifies the deletion of %s', (_description, unreadCount, messageId, expected) => {
    expect(isAffectedByDeletion({ ...createChat(), unreadCount }, messageId)).toBe(expected);
  });
});
