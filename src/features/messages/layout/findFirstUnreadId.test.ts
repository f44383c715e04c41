import { buildMessage } from '../../../../test/fake-socket-server/eventPayloads';
import { findFirstUnreadId } from './findFirstUnreadId';

const RANGE = {
  currentUserId: crypto.randomUUID(),
  lastReadSequence: 10,
  lastUnreadSequence: 20,
  hasOlderMessages: false,
};

it('finds the first message after the read cursor', () => {
  const messages = [10, 12, 13].map(sequence => buildMessage({ id: `id-${sequence}`, sequence }));

  expect(findFirstUnreadId(messages, RANGE)).toBe('id-12');
});

it("skips the user's own messages", () => {
  const ownMessage = buildMessage({ sequence: 11, senderId: RANGE.currentUserId });

  expect(findFirstUnreadId([ownMessage], RANGE)).toBeNull();
});

it('ignores a message that arrived while the conversation was open', () => {
  expect(findFirstUnreadId([buildMessage({ sequence: 21 })], RANGE)).toBeNull();
});

it('finds nothing while an unloaded page can hold an earlier unread message', () => {
  const messages = [buildMessage({ sequence: 15 })];

  expect(findFirstUnreadId(messages, { ...RANGE, hasOlderMessages: true })).toBeNull();
});
