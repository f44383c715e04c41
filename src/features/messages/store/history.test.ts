import { range } from 'es-toolkit/math';

import { buildMessage } from '../../../../test/fake-socket-server/eventPayloads';
import {
  EMPTY_HISTORY,
  HISTORY_PAGE_SIZE,
  insertMessage,
  listVisibleMessages,
  type History,
} from './history';

const PARTIAL_HISTORY: History = {
  pages: [{ items: [buildMessage({ sequence: 100 })], nextCursor: 'older' }],
  pageParams: [undefined],
};

function insertSequences(history: History, sequences: number[]) {
  return sequences.map(sequence => buildMessage({ sequence })).reduce(insertMessage, history);
}

it('keeps the current state of a message that is inserted again', () => {
  const message = buildMessage();
  const history = insertMessage(EMPTY_HISTORY, { ...message, replyCount: 2 });

  expect(insertMessage(history, message)).toBe(history);
});

it('ignores a message that belongs to a page that is not loaded', () => {
  expect(insertSequences(PARTIAL_HISTORY, [40])).toBe(PARTIAL_HISTORY);
});

it('bounds the first page however many messages arrive', () => {
  const history = insertSequences(PARTIAL_HISTORY, range(101, 1101));

  expect(history.pages[0]?.items.length).toBeLessThan(2 * HISTORY_PAGE_SIZE);
  expect(listVisibleMessages(history).map(({ sequence }) => sequence)).toEqual(range(100, 1101));
});

it('keeps the cursor of the older messages on the last page', () => {
  const history = insertSequences(PARTIAL_HISTORY, range(101, 400));

  expect(history.pages.at(-1)?.nextCursor).toBe('older');
});

it('lists a deleted message only while it has replies', () => {
  const root = buildMessage({ sequence: 1, status: 'deleted', replyCount: 1 });
  const history = [root, buildMessage({ sequence: 2, status: 'deleted' })].reduce(
    insertMessage,
    EMPTY_HISTORY,
  );

  expect(listVisibleMessages(history)).toEqual([root]);
});
