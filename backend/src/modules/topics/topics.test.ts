import type { TopicCompletions } from '@samesky/contract';
import { range } from 'es-toolkit';

import { countQueries } from '../../../../test/backend/countQueries';
import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { createTestChannel } from '../../../../test/factories/channels';
import { createTestChat } from '../../../../test/factories/chats';
import { createTestUser, type TestUser } from '../../../../test/factories/users';

async function listCompletions(user: TestUser, query: string): Promise<string[]> {
  const completions: TopicCompletions = (await user.get('/topics', { query }).expect(200)).body;
  return completions.items.map(item => item.label);
}

describe.each(STORES)('topic completion on %s', store => {
  const backend = setUpTestBackend(store);
  let user: TestUser;

  beforeEach(async () => {
    user = await createTestUser(backend);
  });

  it.each([
    ['the start of a label', 'suns', 'sunset'],
    ['a later word', 'skyl', 'city skyline'],
    ['a synonym', 'socc', 'football match'],
    ['a plural with a hash and capitals', ' #Sunsets ', 'sunset'],
  ])('completes %s from the catalog', async (_description, query, expectedLabel) => {
    expect((await listCompletions(user, query))[0]).toBe(expectedLabel);
  });

  it('lists the broad labels for an empty query', async () => {
    expect(await listCompletions(user, '')).toEqual(expect.arrayContaining(['food', 'sport']));
  });

  it('ranks public labels by the number of chats and channels that use them', async () => {
    await createTestChat(user, { topicLabels: ['zine club', 'zine fair'] });
    await createTestChannel(user, { tag: 'zine fair' });

    expect(await listCompletions(user, 'zine')).toEqual(['zine fair', 'zine club']);
  });

  it('finds a public label without its accents', async () => {
    await createTestChat(user, { topicLabels: ['Le Père Goriot'] });

    expect(await listCompletions(user, 'pere g')).toEqual(['le père goriot']);
  });

  it('lists a catalog topic once when a chat uses it', async () => {
    await createTestChat(user, { topicLabels: ['sunset'] });

    expect(await listCompletions(user, 'sunset')).toEqual(['sunset']);
  });

  it.each(['%', '_', '\\'])('does not treat %s as a wildcard', async query => {
    await createTestChat(user, { topicLabels: ['zine fair'] });

    expect(await listCompletions(user, query)).toEqual([]);
  });

  it('follows a change of labels', async () => {
    const chat = await createTestChat(user, { topicLabels: ['zine fair'] });

    await user.patch(`/chats/${chat.id}`, { topicLabels: ['zine club'] }).expect(200);

    expect(await listCompletions(user, 'zine')).toEqual(['zine club']);
  });

  describe.each(['chats', 'channels'])('labels of %s', resourceName => {
    async function createResource(privacy: 'public' | 'private'): Promise<string> {
      const { id } =
        resourceName === 'chats'
          ? await createTestChat(user, { privacy, topicLabels: ['zine fair'] })
          : await createTestChannel(user, { privacy, tag: 'zine fair' });
      return `/${resourceName}/${id}`;
    }

    it('never lists a private one', async () => {
      await createResource('private');

      expect(await listCompletions(user, 'zine')).toEqual([]);
    });

    it('drops one that turns private', async () => {
      await user.patch(await createResource('public'), { privacy: 'private' }).expect(200);

      expect(await listCompletions(user, 'zine')).toEqual([]);
    });

    it('lists one that turns public', async () => {
      await user.patch(await createResource('private'), { privacy: 'public' }).expect(200);

      expect(await listCompletions(user, 'zine')).toEqual(['zine fair']);
    });

    it('drops one whose last use is deleted', async () => {
      await user.delete(await createResource('public')).expect(204);

      expect(await listCompletions(user, 'zine')).toEqual([]);
    });

    it('keeps one that has another public use', async () => {
      await createResource('public');

      await user.delete(await createResource('public')).expect(204);

      expect(await listCompletions(user, 'zine')).toEqual(['zine fair']);
    });
  });
});

describe('public labels on PostgreSQL', () => {
  const backend = setUpTestBackend('postgres');

  it('completes a topic with one query besides the session lookup', async () => {
    const user = await createTestUser(backend);

    expect(await countQueries(() => listCompletions(user, 'zine'))).toBe(2);
  });

  it('counts labels that concurrent chats list in opposite orders', async () => {
    const labels = ['zine club', 'zine fair'];
    const users = await Promise.all(range(8).map(() => createTestUser(backend)));

    await Promise.all(
      users.map((user, index) =>
        createTestChat(user, { topicLabels: index % 2 === 0 ? labels : labels.toReversed() }),
      ),
    );

    const { rows } = await backend.pool.query('SELECT use_count FROM public_labels');
    expect(rows).toEqual([{ use_count: 8 }, { use_count: 8 }]);
  });
});
