import type { DiscoverResults } from '@samesky/contract';
import { chunk, range } from 'es-toolkit';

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

  it('finds a chat whose name and labels hold 480 different Chinese characters', async () => {
    const characters = range(480).map(index => String.fromCodePoint(0x4e00 + index * 43));
    const [name = '', ...labels] = chunk(characters, 80).map(text => text.join(''));

    await createNamedChat(name, labels);

    expect(await searchNames(name.slice(0, 2))).toEqual([name]);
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

  async function listSearchWords(): Promise<string[]> {
    const { rows } = await backend.pool.query('SELECT word FROM search_words ORDER BY word');
    return rows.map(row => row.word);
  }

  it('deletes the words that only a deleted chat used', async () => {
    const chat = await createNamedChat('Other secrets');

    await user.delete(`/chats/${chat.id}`).expect(204);

    expect(await listSearchWords()).toEqual(['other', 'things']);
  });

  it.each([{ privacy: 'private' }, { name: 'Other' }])(
    'deletes the words that the change %j leaves unused',
    async changes => {
      const chat = await createNamedChat('Other secrets');

      await user.patch(`/chats/${chat.id}`, changes).expect(200);

      expect(await listSearchWords()).toEqual(['other', 'things']);
    },
  );

  it('keeps the words of chats that exchange their names concurrently', async () => {
    const firstChat = await createNamedChat('North', ['east']);
    const secondChat = await createNamedChat('South', ['west']);

    await Promise.all([
      user.patch(`/chats/${firstChat.id}`, { name: 'South', topicLabels: ['west'] }).expect(200),
      user.patch(`/chats/${secondChat.id}`, { name: 'North', topicLabels: ['east'] }).expect(200),
    ]);

    expect(await listSearchWords()).toEqual(['east', 'north', 'other', 'south', 'things', 'west']);
  });
});
