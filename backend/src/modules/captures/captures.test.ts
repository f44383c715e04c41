import { IMAGE_MAX_BYTES } from '@samesky/contract';
import { milliseconds } from 'date-fns/milliseconds';

import { countQueries } from '../../../../test/backend/countQueries';
import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import { createTestCapture, createTextRow } from '../../../../test/factories/captures';
import { createTestJpeg } from '../../../../test/factories/images';
import { createTestUser, type TestUser } from '../../../../test/factories/users';
import { readHeicFixture } from '../../../../test/fixtures/readHeicFixture';
import { AppError } from '../../appError';

const JPEG_FRAME_MARKER = Buffer.from([0xff, 0xc0]);

/** A small JPEG whose header declares another size. */
async function createJpegHeader(width: number, height: number): Promise<Buffer> {
  const file = await createTestJpeg();
  const frameOffset = file.indexOf(JPEG_FRAME_MARKER);
  file.writeUInt16BE(height, frameOffset + 5);
  file.writeUInt16BE(width, frameOffset + 7);
  return file;
}

describe.each(STORES)('captures on %s', store => {
  const backend = setUpTestBackend(store);
  let user: TestUser;

  beforeEach(async () => {
    user = await createTestUser(backend);
    backend.labeler.reading = { labels: ['sunset'], alternativeLabels: ['sea', 'beach'] };
  });

  describe('POST /captures', () => {
    it("returns the labeler's labels and alternatives", async () => {
      expect(await createTestCapture(user)).toMatchObject({
        labels: ['sunset'],
        alternativeLabels: ['sea', 'beach'],
        inviteToken: null,
      });
    });

    it('rounds the location to 0.01°', async () => {
      const capture = await createTestCapture(user, { lat: 38.70771, lng: -9.13659 });

      expect(capture).toMatchObject({ lat: 38.71, lng: -9.14 });
    });

    it('rejects a latitude without a longitude', async () => {
      const response = await user.postImage('/captures', await createTestJpeg(), { lat: 38.7 });

      expect(response.status).toBe(400);
    });

    it('does not store the photo', async () => {
      await createTestCapture(user);

      expect(backend.imageStore.files.size).toBe(0);
    });

    it('puts the title before the topics', async () => {
      backend.labeler.reading.textRows = [createTextRow('Harbour Lights')];

      expect((await createTestCapture(user)).labels).toEqual(['harbour lights', 'sunset']);
    });

    it('stores neither other text nor an invite token', async () => {
      backend.labeler.reading.textRows = [createTextRow('Call Ada', { isTitle: false })];
      backend.labeler.reading.qrCodeTexts = ['samesky://invite/secret'];

      const { id } = await createTestCapture(user);

      const record = await backend.context.repositories.captures.findCapture(id);
      expect(JSON.stringify([record, backend.logLines])).not.toMatch(/call ada|secret/i);
    });

    it("returns the token in an invite link's QR code", async () => {
      backend.labeler.reading.qrCodeTexts = ['https://samesky.test/invite/abc123'];

      expect((await createTestCapture(user)).inviteToken).toBe('abc123');
    });

    it.each(['/captures', '/images'])('accepts a HEIC file named .jpg at %s', async route => {
      const response = await user.postImage(route, await readHeicFixture());

      expect(response.status).toBe(201);
    });

    it('answers a file over 10 MB with 413', async () => {
      const response = await user.postImage('/captures', Buffer.alloc(IMAGE_MAX_BYTES + 1));

      expect(response.status).toBe(413);
    });

    it('answers an image over 100 megapixels with 413', async () => {
      const response = await user.postImage('/captures', await createJpegHeader(10_001, 10_000));

      expect(response.status).toBe(413);
    });

    it('answers a file that is not an image with 415', async () => {
      const response = await user.postImage('/captures', Buffer.from('not an image'));

      expect(response.status).toBe(415);
    });

    it('answers a labeler failure with 500', async () => {
      backend.labeler.failure = new Error('Inference failed');

      const response = await user.postImage('/captures', await createTestJpeg());

      expect(response).toMatchObject({ status: 500, body: { error: { code: 'LABELER_FAILED' } } });
    });

    it('answers a full labeler queue with 503 and Retry-After', async () => {
      backend.labeler.failure = new AppError('SERVER_BUSY', 'Queue full', { retryAfterMs: 3000 });

      const response = await user.postImage('/captures', await createTestJpeg());

      expect(response).toMatchObject({ status: 503, headers: { 'retry-after': '3' } });
    });
  });

  describe('PATCH /captures/:id', () => {
    it('stores typed labels in their normal form', async () => {
      const { id } = await createTestCapture(user);

      await user.patch(`/captures/${id}`, { labels: [' #Soccer ', 'Sunsets', 'sunset'] });

      expect((await user.get(`/captures/${id}`)).body.labels).toEqual(['football match', 'sunset']);
    });

    it('makes a removed label the first alternative', async () => {
      const { id } = await createTestCapture(user);

      const { body } = await user.patch(`/captures/${id}`, { labels: [] });

      expect(body.alternativeLabels).toEqual(['sunset', 'sea', 'beach']);
    });

    it('removes an added label from the alternatives', async () => {
      const { id } = await createTestCapture(user);

      const { body } = await user.patch(`/captures/${id}`, { labels: ['sunset', 'sea'] });

      expect(body.alternativeLabels).toEqual(['beach']);
    });

    it('rejects a sixth label', async () => {
      const { id } = await createTestCapture(user);

      const response = await user.patch(`/captures/${id}`, { labels: [...'abcdef'] });

      expect(response.status).toBe(400);
    });
  });

  describe('recent captures', () => {
    it('pages from the newest to the oldest', async () => {
      const olderCapture = await createTestCapture(user);
      const newerCapture = await createTestCapture(user);

      const { body: firstPage } = await user.get('/captures', { limit: 1 });
      const { body: lastPage } = await user.get('/captures', { cursor: firstPage.nextCursor });

      expect(firstPage.items).toEqual([newerCapture]);
      expect(lastPage).toEqual({ items: [olderCapture], nextCursor: null });
    });

    it("leaves out other users' captures", async () => {
      await createTestCapture(await createTestUser(backend));

      expect((await user.get('/captures')).body.items).toEqual([]);
    });

    it.each(['get', 'patch', 'delete'] as const)(
      "answers %s on another user's capture with 404",
      async method => {
        const { id } = await createTestCapture(await createTestUser(backend));

        const response = await user[method](`/captures/${id}`, { labels: [] });

        expect(response.status).toBe(404);
      },
    );

    it('deletes a capture', async () => {
      const { id } = await createTestCapture(user);

      await user.delete(`/captures/${id}`).expect(204);

      expect((await user.get(`/captures/${id}`)).status).toBe(404);
    });

    it('purges only the captures that are 30 days old', async () => {
      await createTestCapture(user);
      await backend.advanceTime(milliseconds({ hours: 1 }));
      const newerCapture = await createTestCapture(user);

      await backend.advanceTime(milliseconds({ days: 29, hours: 23, minutes: 1 }));

      expect((await user.get('/captures')).body.items).toEqual([newerCapture]);
    });
  });
});

describe('capture limits', () => {
  const backend = setUpTestBackend('postgres', { rateLimitMultiplier: 0.1 });

  it('lists captures with one query besides the session lookup', async () => {
    const user = await createTestUser(backend);
    await Promise.all([createTestCapture(user), createTestCapture(user)]);

    expect(await countQueries(() => user.get('/captures').expect(200))).toBe(2);
  });

  it('answers a capture over the rate limit with 429', async () => {
    const user = await createTestUser(backend);
    await Promise.all([createTestCapture(user), createTestCapture(user)]);

    const response = await user.postImage('/captures', await createTestJpeg());

    expect(response.status).toBe(429);
  });
});
