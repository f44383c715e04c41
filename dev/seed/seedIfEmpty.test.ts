import { TOPICS } from '@samesky/contract';

import { setUpTestBackend } from '../../test/backend/testBackend';
import { signInTestUser } from '../../test/factories/users';
import { LOCAL_CHATS } from './localChats';
import { seedIfEmpty } from './seedIfEmpty';
import { TOPIC_CHATS } from './topicChats';

const backend = setUpTestBackend('memory');

it('has a public chat for every topic of the catalog', () => {
  const publicChats = [...LOCAL_CHATS, ...TOPIC_CHATS].filter(chat => chat.privacy !== 'private');

  const seededLabels = new Set(publicChats.flatMap(chat => chat.topicLabels));

  expect(seededLabels).toEqual(new Set(TOPICS.map(topic => topic.label)));
});

it('gives a test login its chats once, however often it runs', async () => {
  await seedIfEmpty(backend.context);
  await seedIfEmpty(backend.context);

  const sam = await signInTestUser(backend, 'sam@samesky.test');

  expect((await sam.get('/chats')).body.items).toHaveLength(6);
});
