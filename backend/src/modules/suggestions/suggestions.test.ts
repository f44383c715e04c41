import type { Chat, Coordinates, Suggestion } from '@samesky/contract';

import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { connectTestSocket } from '../../../../test/backend/testSocket';
import { createTestCapture } from '../../../../test/factories/captures';
import { createTestChannel, followTestChannel } from '../../../../test/factories/channels';
import { createTestChat, createTestMember, joinTestChat } from '../../../../test/factories/chats';
import { sendTestMessage } from '../../../../test/factories/messages';
import { createTestUser, type TestUser } from '../../../../test/factories/users';

const ORIGIN = { lat: 38.71, lng: -9.14 };
const AT_4_KM = { lat: 38.75, lng: -9.14 };
const AT_6_KM = { lat: 38.76, lng: -9.14 };
const MINUTE_MS = 60_000;

describe.each(STORES)('GET /suggestions on %s', store => {
  const backend = setUpTestBackend(store);
  let creator: TestUser;
  let viewer: TestUser;

  beforeEach(async () => {
    creator = await createTestUser(backend);
    viewer = await createTestUser(backend);
  });

  async function fetchSuggestions(labels: string[], position?: Coordinates): Promise<Suggestion[]> {
    backend.labeler.reading = { labels, alternativeLabels: [] };
    const capture = await createTestCapture(viewer, position);
    return (await viewer.get('/suggestions', { captureId: capture.id }).expect(200)).body.items;
  }

  async function fetchNames(labels: string[], position?: Coordinates): Promise<string[]> {
    return (await fetchSuggestions(labels, position)).map(suggestion => suggestion.name);
  }

  async function addMembers(chats: Chat[], memberCount: number): Promise<void> {
    for (let index = 0; index < memberCount; index++) {
      const member = await createTestUser(backend);
      await Promise.all(chats.map(chat => joinTestChat(member, chat)));
    }
  }

  function createChats(count: number, fields: Parameters<typeof createTestChat>[1]) {
    return Promise.all(Array.from({ length: count }, () => createTestChat(creator, fields)));
  }

  it('scores 2 for each shared label, 1 within 5 km, and log10 of the members plus one', async () => {
    const chat = await createTestChat(creator, {
      topicLabels: ['sea', 'dog', 'sunset'],
      ...AT_4_KM,
    });
    await addMembers([chat], 2);

    const suggestions = await fetchSuggestions(['sunset', 'beach', 'sea'], ORIGIN);

    expect(suggestions).toEqual([
      {
        kind: 'chat',
        id: chat.id,
        name: chat.name,
        memberCount: 3,
        distanceKm: 4.4,
        sharedLabels: ['sunset', 'sea'],
        score: expect.closeTo(2 * 2 + 1 + Math.log10(4), 10),
        topicLabels: ['sea', 'dog', 'sunset'],
        type: 'regular',
        imageUrl: null,
        isJoined: false,
        isActive: false,
      },
    ]);
  });

  it('adds nothing for a distance beyond 5 km', async () => {
    await createTestChat(creator, AT_6_KM);

    const suggestions = await fetchSuggestions(['sunset'], ORIGIN);

    expect(suggestions).toMatchObject([
      { distanceKm: 5.6, score: expect.closeTo(2 + Math.log10(2), 10) },
    ]);
  });

  it('gives no distance for a capture without a location', async () => {
    await createTestChat(creator, ORIGIN);

    expect(await fetchSuggestions(['sunset'])).toMatchObject([{ distanceKm: null }]);
  });

  it('scores a channel by its tag and followers', async () => {
    const channel = await createTestChannel(creator, { tag: 'sunset', ...ORIGIN });
    await followTestChannel(await createTestUser(backend), channel);

    const suggestions = await fetchSuggestions(['sunset'], ORIGIN);

    expect(suggestions).toMatchObject([
      { kind: 'channel', memberCount: 1, score: expect.closeTo(3 + Math.log10(2), 10) },
    ]);
  });

  it('matches a typed synonym with the detected label', async () => {
    await createTestChat(creator, { name: 'Derby night', topicLabels: [' #Soccer'] });

    expect(await fetchNames(['football match'])).toEqual(['Derby night']);
  });

  it('omits a chat that neither shares a label nor is nearby', async () => {
    await createTestChat(creator, { topicLabels: ['dog'], ...AT_6_KM });

    expect(await fetchNames(['sunset'], ORIGIN)).toEqual([]);
  });

  it('orders label matches by score', async () => {
    await createTestChat(creator, { name: 'Small' });
    await createTestChat(creator, { name: 'Two labels', topicLabels: ['sunset', 'sea'] });
    await createTestMember(backend, await createTestChat(creator, { name: 'Large' }));
    await createTestChat(creator, { name: 'Nearby', ...ORIGIN });

    const names = await fetchNames(['sunset', 'sea'], ORIGIN);

    expect(names).toEqual(['Two labels', 'Nearby', 'Large', 'Small']);
  });

  it('lists a label match before a nearby chat with a higher score', async () => {
    const chat = await createTestChat(creator, { name: 'Neighbours', topicLabels: [], ...ORIGIN });
    await addMembers([chat], 10);
    await createTestChannel(creator, { name: 'Match', tag: 'sunset' });

    const suggestions = await fetchSuggestions(['sunset'], ORIGIN);

    expect(suggestions).toMatchObject([
      { name: 'Match', score: 2 },
      { name: 'Neighbours', score: expect.closeTo(2.08), sharedLabels: [] },
    ]);
  });

  it('reserves three of the ten results for nearby label matches', async () => {
    await createChats(10, { name: 'Distant', topicLabels: ['sunset', 'sea'] });
    await createChats(4, { name: 'Nearby', topicLabels: ['sunset'], ...ORIGIN });

    const names = await fetchNames(['sunset', 'sea'], ORIGIN);

    expect(names).toEqual([...Array(7).fill('Distant'), ...Array(3).fill('Nearby')]);
  });

  it('reserves nothing for nearby chats without a shared label', async () => {
    await createChats(11, { name: 'Distant' });
    await createTestChat(creator, { name: 'Neighbours', topicLabels: [], ...ORIGIN });

    expect(await fetchNames(['sunset'], ORIGIN)).toEqual(Array(10).fill('Distant'));
  });

  it('suggests nearby chats for a photo without labels', async () => {
    await createTestChat(creator, { name: 'Neighbours', ...AT_4_KM });

    expect(await fetchNames([], ORIGIN)).toEqual(['Neighbours']);
  });

  it('follows corrected labels', async () => {
    const chat = await createTestChat(creator, { topicLabels: ['dog'] });
    const capture = await createTestCapture(viewer);
    await viewer.patch(`/captures/${capture.id}`, { labels: ['Puppy'] }).expect(200);

    const response = await viewer.get('/suggestions', { captureId: capture.id });

    expect(response.body.items).toMatchObject([{ id: chat.id }]);
  });

  it.each([
    [14, true],
    [16, false],
  ])('%d minutes after a message, reports isActive as %s', async (minutes, isActive) => {
    const chat = await createTestChat(creator);
    await sendTestMessage(await connectTestSocket(creator), { chatId: chat.id });

    await backend.advanceTime(minutes * MINUTE_MS);

    expect(await fetchSuggestions(['sunset'])).toMatchObject([{ isActive }]);
  });

  it('marks joined chats, followed channels and own channels as joined', async () => {
    await joinTestChat(viewer, await createTestChat(creator));
    await followTestChannel(viewer, await createTestChannel(creator));
    await createTestChannel(viewer);

    const suggestions = await fetchSuggestions(['sunset']);

    expect(suggestions.map(suggestion => suggestion.isJoined)).toEqual([true, true, true]);
  });

  it("answers 404 for another user's capture", async () => {
    const capture = await createTestCapture(creator);

    const response = await viewer.get('/suggestions', { captureId: capture.id });

    expect(response.status).toBe(404);
  });

  it('answers 400 without a captureId', async () => {
    expect((await viewer.get('/suggestions')).status).toBe(400);
  });
});
