import type { Coordinates, DiscoverChat, Suggestion } from '@samesky/contract';

import { countQueries } from '../../../../test/backend/countQueries';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { createTestCapture } from '../../../../test/factories/captures';
import { createTestChannel } from '../../../../test/factories/channels';
import { createTestChat } from '../../../../test/factories/chats';
import { createTestUser, type TestUser } from '../../../../test/factories/users';
import { LEADING_ROW_COUNT } from './listings.sql';

const ORIGIN = { lat: 38.71, lng: -9.14 };
const CENTERS = [ORIGIN, { lat: -16.8, lng: 179.99 }, { lat: 89.6, lng: -179.9 }];
const LABELS = ['sunset', 'sea', 'beach', 'harbour', 'dog'];

const backend = setUpTestBackend();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(backend);
});

/** Inserts seeded random chats around `center`, each with a different member count. */
async function insertRandomChats(count: number, center: Coordinates, spreadDegrees: number) {
  await backend.pool.query(`
    SELECT setseed(0.5);
    INSERT INTO chats (id, kind, type, name, topic_labels, privacy, invite_token, lat, lng,
      member_count, last_activity_at, created_at)
    SELECT gen_random_uuid(), 'group', 'regular', 'Generated',
      ARRAY(SELECT label FROM unnest('{${LABELS}}'::text[]) AS label WHERE random() < 20.0 / index),
      'public', index,
      round((${center.lat} + ${spreadDegrees} * (2 * random() - 1)) * 100) / 100,
      ((${center.lng} + ${spreadDegrees} * (2 * random() - 1) / cosd(${center.lat}) + 540)::numeric(5, 2))
        % 360 - 180,
      index * index + 1, now(), now()
    FROM generate_series(1, ${count}) AS index`);
}

describe.each(CENTERS)('among 400 random chats around %j', center => {
  it.each([[[]], [['dog']], [['sunset', 'sea']], [LABELS]])(
    'suggestions for %j equal the result of scoring every chat',
    async labels => {
      await insertRandomChats(400, center, 0.15);
      const capture = await createTestCapture(user, center);
      await user.patch(`/captures/${capture.id}`, { labels }).expect(200);
      const { rows: expected } = await backend.pool.query(
        `WITH scored AS (
           SELECT id, shared > 0 AS is_match, is_nearby,
             2 * shared + is_nearby::integer + log(member_count + 1) AS score
           FROM chats, LATERAL (
             SELECT count(*) AS shared, get_distance_km(lat, lng, $2, $3) <= 5 AS is_nearby
             FROM unnest(topic_labels) AS label WHERE label = ANY ($1)
           ) AS facts
           WHERE shared > 0 OR is_nearby
         ), reserved AS (
           SELECT id FROM scored WHERE is_match AND is_nearby ORDER BY score DESC LIMIT 3
         ), selected AS (
           SELECT * FROM scored ORDER BY id IN (TABLE reserved) DESC, is_match DESC, score DESC LIMIT 10
         )
         SELECT id FROM selected ORDER BY is_match DESC, score DESC`,
        [labels, center.lat, center.lng],
      );

      const response = await user.get('/suggestions', { captureId: capture.id });

      expect(expected).toHaveLength(10);
      expect(response.body.items.map(({ id }: Suggestion) => ({ id }))).toEqual(expected);
    },
  );

  it('the nearby chats equal the result of measuring every chat', async () => {
    await insertRandomChats(400, center, 0.4);
    const { rows: expected } = await backend.pool.query(
      `SELECT id FROM chats WHERE get_distance_km(lat, lng, $1, $2) <= 25
       ORDER BY member_count DESC LIMIT 20`,
      [center.lat, center.lng],
    );

    const response = await user.get('/discover', center);

    expect(expected).toHaveLength(20);
    expect(response.body.chats.map(({ id }: DiscoverChat) => ({ id }))).toEqual(expected);
  });
});

it('finds a chat that ranks below the leading rows, by location and by word', async () => {
  await insertRandomChats(LEADING_ROW_COUNT, { lat: 0, lng: 0 }, 1);
  const { id } = await createTestChat(user, { name: 'Old Town', topicLabels: [], ...ORIGIN });
  backend.labeler.reading = { labels: [], alternativeLabels: [] };
  const capture = await createTestCapture(user, ORIGIN);

  const suggestions = await user.get('/suggestions', { captureId: capture.id });
  const nearby = await user.get('/discover', ORIGIN);
  const search = await user.get('/discover', { query: 'old' });

  expect(suggestions.body.items).toMatchObject([{ id }]);
  expect(nearby.body.chats).toMatchObject([{ id }]);
  expect(search.body.chats).toMatchObject([{ id }]);
});

describe('query counts', () => {
  beforeEach(async () => {
    await insertRandomChats(30, ORIGIN, 0.01);
    await Promise.all([createTestChannel(user, ORIGIN), createTestChannel(user)]);
  });

  it('GET /suggestions takes 3 queries', async () => {
    const { id: captureId } = await createTestCapture(user, ORIGIN);

    expect(await countQueries(() => user.get('/suggestions', { captureId }).expect(200))).toBe(3);
  });

  it.each([
    ['/discover', {}, 3],
    ['/discover', ORIGIN, 4],
    ['/discover', { lat: 0, lng: 0 }, 5],
    ['/discover', { query: 'sunset' }, 3],
    ['/discover', { query: 'sunest' }, 5],
    ['/discover/channels', {}, 2],
  ])('GET %s with %j takes %d queries', async (path, query, expectedCount) => {
    expect(await countQueries(() => user.get(path, query).expect(200))).toBe(expectedCount);
  });
});
