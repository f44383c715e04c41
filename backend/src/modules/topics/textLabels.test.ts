import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { createTestCapture, createTextRow } from '../../../../test/factories/captures';
import { createTestChannel } from '../../../../test/factories/channels';
import { createTestChat } from '../../../../test/factories/chats';
import { createTestUser, type TestUser } from '../../../../test/factories/users';
import type { TextRow } from '../../labeler/photoReading';

function createSmallRow(text: string): TextRow {
  return createTextRow(text, { relativeSize: 0.4, isTitle: false });
}

describe.each(STORES)('text labels on %s', store => {
  const backend = setUpTestBackend(store);
  let user: TestUser;

  beforeEach(async () => {
    user = await createTestUser(backend);
  });

  async function captureText(...textRows: TextRow[]): Promise<string[]> {
    backend.labeler.reading = { labels: [], alternativeLabels: [], textRows };
    return (await createTestCapture(user)).labels;
  }

  it('makes one label of the rows of a new title', async () => {
    const labels = await captureText(
      createTextRow('"THE CUCKOO\'S'),
      createTextRow('RETURN!"'),
      createSmallRow('In cinemas soon'),
    );

    expect(labels).toEqual(["the cuckoo's return"]);
  });

  it('cuts a long headline after a whole word', async () => {
    const labels = await captureText(createTextRow('negotiations '.repeat(9)));

    expect(labels).toEqual(['negotiations '.repeat(6).trim()]);
  });

  it.each([
    ['dropped spaces', 'THESILENTLIGHTHOUSE', 'the silent lighthouse'],
    ['misread letters', 'THE SILEMT LIGHTH0USE', 'the silent lighthouse'],
    ['missing function words', 'SONG TIDES', 'song of the tides'],
    ['a missing article', 'ARK', 'the ark'],
    ['an added article', 'THE SALTMARSH', 'saltmarsh'],
    ['missing accents', 'CAFE LUMIERE', 'café lumière'],
    ['only the subtitle', 'THE FROZEN HARBOUR', 'tides ii: the frozen harbour'],
  ])('returns the existing spelling for %s', async (_description, text, label) => {
    await createTestChat(user, { topicLabels: [label] });

    expect(await captureText(createTextRow(text))).toEqual([label]);
  });

  it.each([
    ['london jazz festival', 'lisbon jazz festival'],
    ['harbour marathon 2031', 'harbour marathon 2030'],
    ['night ferry iii', 'night ferry ii'],
    ['the long winter part two', 'the long winter part one'],
    ['alien', 'aliens'],
  ])('does not take "%s" for "%s"', async (text, label) => {
    await createTestChat(user, { topicLabels: [label] });

    expect(await captureText(createTextRow(text))).toEqual([text]);
  });

  it("matches a public channel's tag", async () => {
    await createTestChannel(user, { tag: 'night ferry' });

    expect(await captureText(createTextRow('NIGHTFERRY'))).toEqual(['night ferry']);
  });

  it('never returns the spelling of a private chat or channel', async () => {
    await createTestChat(user, { topicLabels: ['night ferry'], privacy: 'private' });
    await createTestChannel(user, { tag: 'night ferry', privacy: 'private' });

    expect(await captureText(createTextRow('NIGHTFERRY'))).toEqual(['nightferry']);
  });

  it('never returns the spelling of a deleted chat', async () => {
    const chat = await createTestChat(user, { topicLabels: ['night ferry'] });
    await user.delete(`/chats/${chat.id}`).expect(204);

    expect(await captureText(createTextRow('NIGHTFERRY'))).toEqual(['nightferry']);
  });

  it('prefers the label that explains more of the title', async () => {
    await createTestChat(user, { topicLabels: ['night ferry', 'night ferry 2'] });

    expect(await captureText(createTextRow('NIGHT FERRY 2'))).toEqual(['night ferry 2']);
  });

  it('keeps a headline before a public label that it mentions', async () => {
    await createTestChat(user, { topicLabels: ['lisbon'] });

    const labels = await captureText(createTextRow('Lisbon opens its new tram line'));

    expect(labels).toEqual(['lisbon opens its new tram line', 'lisbon']);
  });

  it("finds a title that is smaller than the author's name", async () => {
    await createTestChat(user, { topicLabels: ['the salt road'] });

    const labels = await captureText(createTextRow('ADA MARSH'), createSmallRow('The Salt Road'));

    expect(labels).toContain('the salt road');
  });

  it('finds a title that a smaller row interrupts', async () => {
    await createTestChat(user, { topicLabels: ['night ferry'] });

    const labels = await captureText(
      createTextRow('NIGHT'),
      createSmallRow('directed by Ada Marsh'),
      createTextRow('FERRY', { isTitle: false }),
    );

    expect(labels).toEqual(['night ferry']);
  });

  it('adds the only label that completes a partly read title', async () => {
    await createTestChat(user, { topicLabels: ['the saltmarsh murders'] });

    expect(await captureText(createTextRow('SALTMARSH'))).toContain('the saltmarsh murders');
  });

  it('adds no completion when several labels contain the title', async () => {
    await createTestChat(user, { topicLabels: ['saltmarsh murders', 'saltmarsh walks'] });

    expect(await captureText(createTextRow('SALTMARSH'))).toEqual(['saltmarsh']);
  });

  it('ignores a short label inside a tagline', async () => {
    await createTestChat(user, { topicLabels: ['history'] });

    const labels = await captureText(
      createTextRow('NIGHT FERRY'),
      createSmallRow('The greatest escape in history'),
    );

    expect(labels).toEqual(['night ferry']);
  });

  it('ignores a catalog topic inside a title', async () => {
    await createTestChat(user, { topicLabels: ['sunset'] });

    expect(await captureText(createTextRow('SUNSET AVENUE'))).toEqual(['sunset avenue']);
  });
});
