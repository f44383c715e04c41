import type { DiscoverResults } from '@samesky/contract';

import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { createTestChannel } from '../../../../test/factories/channels';
import { createTestChat, createTestMember } from '../../../../test/factories/chats';
import { createTestUser, type TestUser } from '../../../../test/factories/users';

let user: TestUser;

function createNamedChat(name: string, topicLabels: string[] = []) {
  return createTestChat(user, { name, topicLabels });
}

async function searchNames(query: string): Promise<string[]> {
  const results: DiscoverResults = (await user.get('/discover', { query }).expect(200)).body;
  return [...results.chats, ...results.channels].map(item => item.name);
}

describe.each(STORES)('search on %s', store => {
  const backend = setUpTestBackend(store);

  beforeEach(async () => {
    user = await createTestUser(backend);
    await createNamedChat('1000 other things');
  });

  it.each([
    ['Harbour sunsets', '  HARBOUR '],
    ['Harbour sunsets', 'suns harb'],
    ['Café Zürich', 'cafe zurich'],
    ['Cafe Zurich', 'Café Zürich'],
    ['Закат в Москве', 'закат'],
    ['東京タワーの夕日', '夕日'],
    ['Golden hour🌅', '🌅'],
    ['100% cotton', '%'],
    ['100% cotton', '100%'],
    ['snake_case club', '_'],
    ["Mira's C:\\photos", "mira's c:\\"],
    ['R&B | soul!', 'r&b | soul!'],
    ['???', '???'],
  ])('finds only "%s" for "%s"', async (name, query) => {
    await createNamedChat(name);

    expect(await searchNames(query)).toEqual([name]);
  });

  it.each(['football', '#Soccer'])('finds chats and channels by topic for "%s"', async query => {
    await createNamedChat('Derby night', ['football match']);
    await createTestChannel(user, { name: 'Away days', tag: 'football match' });

    expect(await searchNames(query)).toEqual(['Derby night', 'Away days']);
  });

  it('lists the exact name first, then the largest chats', async () => {
    await createNamedChat('Harbour walks');
    await createNamedChat('Harbour');
    await createTestMember(backend, await createNamedChat('Harbour sunsets'));

    expect(await searchNames('harbour')).toEqual(['Harbour', 'Harbour sunsets', 'Harbour walks']);
  });

  it('searches at any distance', async () => {
    await createTestChat(user, { name: 'Harbour', lat: 1, lng: 0 });

    const response = await user.get('/discover', { query: 'harbour', lat: 0, lng: 0 });

    expect(response.body.chats).toMatchObject([{ distanceKm: 111.2 }]);
  });

  it('finds a renamed chat by its new name only', async () => {
    const chat = await createNamedChat('Harbour');

    await user.patch(`/chats/${chat.id}`, { name: 'Lighthouse' }).expect(200);

    expect(await searchNames('lighthouse')).toEqual(['Lighthouse']);
    expect(await searchNames('harbour')).toEqual([]);
  });

  it('treats a blank query as none', async () => {
    expect(await searchNames('  ')).toEqual(['1000 other things']);
  });
});

describe('typo correction', () => {
  const backend = setUpTestBackend();

  beforeEach(async () => {
    user = await createTestUser(backend);
    await createNamedChat('Other things');
  });

  it.each([
    ['Harbour sunsets', 'harbur'],
    ['Harbour sunsets', 'harrbour'],
    ['Harbour sunsets', 'harbiur'],
    ['Harbour sunsets', 'habrour'],
    ['Harbour sunsets', 'sunest'],
    ['Harbour sunsets', 'habrour sunsest'],
    ['Закат в Москве', 'моксве'],
    ['Superleague', 'league'],
  ])('finds only "%s" for "%s"', async (name, query) => {
    await createNamedChat(name);

    expect(await searchNames(query)).toEqual([name]);
  });

  it('does not correct a word that has matches', async () => {
    await createNamedChat('Bear watch');
    await createNamedChat('Beer garden');

    expect(await searchNames('bear')).toEqual(['Bear watch']);
  });

  it('forgets the words of a deleted chat within a day', async () => {
    const chat = await createNamedChat('Other secrets');
    await user.delete(`/chats/${chat.id}`).expect(204);

    await backend.advanceTime(24 * 3_600_000);

    const { rows } = await backend.pool.query('SELECT word FROM search_words ORDER BY word');
    expect(rows).toEqual([{ word: 'other' }, { word: 'things' }]);
  });
});
