import type { ReactionEvent } from '@samesky/contract';

import { buildMessage } from '../../../../test/fake-socket-server/eventPayloads';
import {
  applyDeletion,
  applyReactionEvent,
  applyReactionResponse,
  applyThreadCount,
  predictReactions,
} from './messageUpdates';

const USER_ID = crypto.randomUUID();
const MESSAGE = buildMessage({
  reactions: [{ emoji: '🔥', count: 2, isOwn: true }],
  reactionVersion: 2,
  replyCount: 2,
  threadVersion: 2,
});
const OTHER_USER_EVENT: ReactionEvent = {
  chatId: MESSAGE.chatId,
  messageId: MESSAGE.id,
  parentId: null,
  counts: [{ emoji: '🔥', count: 3 }],
  reactionVersion: 3,
  userId: crypto.randomUUID(),
  emoji: '🔥',
};

it('ignores a reply count with an older version', () => {
  const event = { chatId: MESSAGE.chatId, messageId: MESSAGE.id, replyCount: 1, threadVersion: 1 };

  expect(applyThreadCount(MESSAGE, event)).toBe(MESSAGE);
});

it('ignores reaction counts with an older version', () => {
  const event = { ...OTHER_USER_EVENT, reactionVersion: 1 };

  expect(applyReactionEvent(MESSAGE, event, USER_ID)).toBe(MESSAGE);
});

it("keeps the user's own reaction when someone else reacts", () => {
  const { reactions } = applyReactionEvent(MESSAGE, OTHER_USER_EVENT, USER_ID);

  expect(reactions).toEqual([{ emoji: '🔥', count: 3, isOwn: true }]);
});

it('adds no reactions to a deleted message', () => {
  const { reactions } = applyReactionEvent(applyDeletion(MESSAGE), OTHER_USER_EVENT, USER_ID);

  expect(reactions).toEqual([]);
});

it("takes only the user's own reaction from a response with older counts", () => {
  const cached = {
    ...MESSAGE,
    reactions: [{ emoji: '🔥', count: 9, isOwn: false }],
    reactionVersion: 9,
  };

  const { reactions } = applyReactionResponse(cached, MESSAGE);

  expect(reactions).toEqual([{ emoji: '🔥', count: 9, isOwn: true }]);
});

it("predicts that a new emoji replaces the user's previous one", () => {
  expect(predictReactions(MESSAGE.reactions, '👍')).toEqual([
    { emoji: '👍', count: 1, isOwn: true },
    { emoji: '🔥', count: 1, isOwn: false },
  ]);
});

it('predicts no change once the event for the same emoji has arrived', () => {
  expect(predictReactions(MESSAGE.reactions, '🔥')).toEqual(MESSAGE.reactions);
});
