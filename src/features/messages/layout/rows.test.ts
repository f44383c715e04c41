import type { Message } from '@samesky/contract';

import { buildMessage } from '../../../../test/fake-socket-server/eventPayloads';
import { getRowLayout } from './rows';

const OPTIONS = {
  currentUserId: crypto.randomUUID(),
  firstUnreadId: null,
  hasOlderMessages: false,
};

/** `localTime` has no offset, so it is read in the time zone of the test run. */
function buildMessageAt(localTime: string, fields: Partial<Message> = {}) {
  return buildMessage({ createdAt: new Date(localTime).toISOString(), ...fields });
}

describe('date separators', () => {
  it('starts a day at local midnight', () => {
    const previous = buildMessageAt('2027-01-07T23:59');

    const layout = getRowLayout(buildMessageAt('2027-01-08T00:01'), { previous }, OPTIONS);

    expect(layout).toMatchObject({ startsDay: true, startsGroup: true });
  });

  it('keeps the first and last minute of a local day together', () => {
    const previous = buildMessageAt('2027-01-08T00:00');

    const layout = getRowLayout(buildMessageAt('2027-01-08T23:59'), { previous }, OPTIONS);

    expect(layout.startsDay).toBe(false);
  });

  it('starts a day at the first message of a chat', () => {
    expect(getRowLayout(buildMessage(), {}, OPTIONS).startsDay).toBe(true);
  });

  it('starts no day at the oldest loaded message while older ones exist', () => {
    const layout = getRowLayout(buildMessage(), {}, { ...OPTIONS, hasOlderMessages: true });

    expect(layout.startsDay).toBe(false);
  });
});

describe('groups', () => {
  const previous = buildMessageAt('2027-01-08T18:40');

  it("joins one user's messages that are at most five minutes apart", () => {
    const next = buildMessageAt('2027-01-08T18:50');

    const layout = getRowLayout(buildMessageAt('2027-01-08T18:45'), { previous, next }, OPTIONS);

    expect(layout).toMatchObject({ startsGroup: false, endsGroup: false });
  });

  it('starts a group after a longer pause', () => {
    const layout = getRowLayout(buildMessageAt('2027-01-08T18:46'), { previous }, OPTIONS);

    expect(layout.startsGroup).toBe(true);
  });

  it('starts a group for another sender', () => {
    const message = buildMessageAt('2027-01-08T18:40', { senderId: crypto.randomUUID() });

    expect(getRowLayout(message, { previous }, OPTIONS).startsGroup).toBe(true);
  });

  it('starts a group at the unread divider', () => {
    const message = buildMessageAt('2027-01-08T18:40');

    const layout = getRowLayout(message, { previous }, { ...OPTIONS, firstUnreadId: message.id });

    expect(layout).toMatchObject({ startsUnread: true, startsGroup: true });
  });
});
