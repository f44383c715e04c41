import type { Chat, DiscoverResults } from '@samesky/contract';

import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import { createTestChannel, followTestChannel } from '../../../../test/factories/channels';
import { createTestChat, createTestMember } from '../../../../test/factories/chats';
import { sendTestMessage } from '../../../../test/factories/messages';
import { createTestUser, type TestUser } from '../../../../test/factories/users';

const ORIGIN = { lat: 38.71, lng: -9.14 };
const AT_24_KM = { lat: 38.93, lng: -9.14 };
const AT_26_KM = { lat: 38.94, lng: -9.14 };
const REFRESH_INTERVAL_MS = 5 * 60_000;
const HOUR_MS = 3_600_000;

function getNames(items: { name: string }[]): string[] {
  return items.map(item => item.name);
}

describe.each(STORES)('Discover on %s', store => {
  const backend = setUpTestBackend(store);
  let creator: TestUser;
  let viewer: TestUser;

  beforeEach(async () => {
    creator = await createTestUser(backend);
    viewer = await createTestUser(backend);
  });

  async function fetchResults(query: object = {}): Promise<DiscoverResults> {
    return (await viewer.get('/discover', query).expect(200)).body;
  }

  async function sendMessage(chat: Chat): Promise<string> {
    return sendTestMessage(await connectTestSocket(creator), { chatId: chat.id });
  }

  describe('GET /discover', () => {
    it('lists only the chats within 25 km, without invite tokens', async () => {
      const chat = await createTestChat(creator, AT_24_KM);
      await createTestChat(creator, AT_26_KM);
      await createTestChat(creator);

      const { chats } = await fetchResults(ORIGIN);

      expect(chats).toEqual([
        {
          id: chat.id,
          name: chat.name,
          type: 'regular',
          topicLabels: ['sunset'],
          memberCount: 1,
          ...AT_24_KM,
          distanceKm: 24.5,
          messages24h: 0,
          isJoined: false,
        },
      ]);
    });

    it.each([
      ['with a location', ORIGIN],
      ['without a location', {}],
    ])('orders chats by messages, then by members, %s', async (_title, query) => {
      await createTestChat(creator, { name: 'Quiet', ...ORIGIN });
      await sendMessage(await createTestChat(creator, { name: 'Busy', ...AT_24_KM }));
      await createTestMember(backend, await createTestChat(creator, { name: 'Large', ...ORIGIN }));
      await backend.advanceTime(REFRESH_INTERVAL_MS);

      const { chats } = await fetchResults(query);

      expect(getNames(chats)).toEqual(['Busy', 'Large', 'Quiet']);
    });

    it('follows a short nearby list with the popular chats elsewhere', async () => {
      await createTestChat(creator, { name: 'Nearby', ...ORIGIN });
      await createTestChat(creator, { name: 'Distant', ...AT_26_KM });

      expect(getNames((await fetchResults(ORIGIN)).popularChats)).toEqual(['Distant']);
    });

    it('adds no popular chats to ten nearby ones', async () => {
      await Promise.all(Array.from({ length: 10 }, () => createTestChat(creator, ORIGIN)));
      await createTestChat(creator, AT_26_KM);

      expect((await fetchResults(ORIGIN)).popularChats).toEqual([]);
    });

    it.each([
      [
        'eastwards across the antimeridian',
        { lat: 0, lng: 179.95 },
        { lat: 0, lng: -179.95 },
        11.1,
      ],
      ['westwards across the antimeridian', { lat: 0, lng: -180 }, { lat: 0, lng: 179.9 }, 11.1],
      ['across the North Pole', { lat: 89.9, lng: 10 }, { lat: 89.9, lng: -170 }, 22.2],
      ['from the South Pole', { lat: -90, lng: 0 }, { lat: -89.8, lng: 123.45 }, 22.2],
    ])('measures the distance %s', async (_title, position, chatPosition, distanceKm) => {
      await createTestChat(creator, chatPosition);

      expect((await fetchResults(position)).chats).toMatchObject([{ distanceKm }]);
    });

    it('rounds the given position before measuring', async () => {
      await createTestChat(creator, ORIGIN);

      const { chats } = await fetchResults({ lat: 38.7149, lng: -9.1449 });

      expect(chats).toMatchObject([{ distanceKm: 0 }]);
    });

    it('lists a chat at its new location after a move', async () => {
      const chat = await createTestChat(creator, AT_26_KM);

      await creator.patch(`/chats/${chat.id}`, ORIGIN).expect(200);

      expect((await fetchResults(ORIGIN)).chats).toMatchObject([{ id: chat.id, distanceKm: 0 }]);
    });

    it('lists nearby channels before the most followed ones', async () => {
      await createTestChannel(creator, { name: 'Unknown' });
      await createTestChannel(creator, { name: 'Nearby', ...AT_24_KM });
      await followTestChannel(viewer, await createTestChannel(creator, { name: 'Followed' }));

      const { channels } = await fetchResults(ORIGIN);

      expect(getNames(channels)).toEqual(['Nearby', 'Followed', 'Unknown']);
    });

    it.each([{ lat: 38.71 }, { lat: 91, lng: 0 }, { lat: 'north', lng: 0 }, { query: 'a\0' }])(
      'answers 400 for %j',
      async query => {
        expect((await viewer.get('/discover', query)).status).toBe(400);
      },
    );
  });

  describe('the refresh of messages24h', () => {
    it('counts only the messages of the last 24 hours', async () => {
      const chat = await createTestChat(creator);
      await sendMessage(chat);
      await backend.advanceTime(2 * HOUR_MS);
      await sendMessage(chat);
      await sendMessage(chat);

      await backend.advanceTime(23 * HOUR_MS);

      expect((await fetchResults()).chats).toMatchObject([{ messages24h: 2 }]);
    });

    it('resets the count of a chat that has been silent for a day', async () => {
      await sendMessage(await createTestChat(creator));
      await backend.advanceTime(REFRESH_INTERVAL_MS);

      await backend.advanceTime(24 * HOUR_MS);

      expect((await fetchResults()).chats).toMatchObject([{ messages24h: 0 }]);
    });

    it('does not count deleted messages', async () => {
      const chat = await createTestChat(creator);
      await sendMessage(chat);
      await creator.delete(`/messages/${await sendMessage(chat)}`).expect(204);

      await backend.advanceTime(REFRESH_INTERVAL_MS);

      expect((await fetchResults()).chats).toMatchObject([{ messages24h: 1 }]);
    });
  });

  describe('GET /discover/channels', () => {
    it('pages through every public channel, most followed first', async () => {
      await createTestChannel(creator, { name: 'Tied 1' });
      await createTestChannel(creator, { name: 'Tied 2' });
      await followTestChannel(viewer, await createTestChannel(creator, { name: 'Followed' }));

      const first = (await viewer.get('/discover/channels', { limit: 2 })).body;
      const second = (await viewer.get('/discover/channels', { cursor: first.nextCursor })).body;

      const [firstName, ...otherNames] = getNames([...first.items, ...second.items]);
      expect([firstName, ...otherNames.sort()]).toEqual(['Followed', 'Tied 1', 'Tied 2']);
      expect(second.nextCursor).toBeNull();
    });

    it('answers 400 for a malformed cursor', async () => {
      expect((await viewer.get('/discover/channels', { cursor: 'abc' })).status).toBe(400);
    });
  });
});
