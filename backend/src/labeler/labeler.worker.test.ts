import { createTestJpeg } from '../../../test/factories/images';
import { readHeicFixture } from '../../../test/fixtures/readHeicFixture';
import { renderOnWall, renderPage, renderQrCode } from '../../../test/fixtures/renderPhoto';
import { startTestPool } from '../../../test/fixtures/startTestPool';
import type { LabelerPool } from './labelerPool';
import { NUDITY_SCORE_THRESHOLD } from './topics/nudityThreshold';

const POSTER_LINES = [
  { text: 'A film by Mara Lindqvist', fontSize: 40, top: 120 },
  { text: 'THE SILENT', fontSize: 120, top: 420 },
  { text: 'LIGHTHOUSE', fontSize: 120, top: 560 },
  { text: 'Printed on recycled paper', fontSize: 16, top: 1120 },
];

describe('labeler worker', () => {
  let pool: LabelerPool;

  beforeAll(async () => {
    pool = await startTestPool();
  });
  afterAll(() => pool.close());

  async function readTitle(file: Buffer): Promise<string> {
    const { textRows = [] } = await pool.labelPhoto(file);
    const titleRows = textRows.filter(row => row.isTitle);
    return titleRows.map(row => row.text.toLowerCase()).join(' ');
  }

  it('reads a title that spans two lines', async () => {
    expect(await readTitle(await renderPage(POSTER_LINES))).toBe('the silent lighthouse');
  });

  it.each([-25, 12, 90, -90])('reads a poster on a wall at a tilt of %d°', async tiltDegrees => {
    const photo = await renderOnWall(await renderPage(POSTER_LINES), tiltDegrees);

    expect(await readTitle(photo)).toBe('the silent lighthouse');
  });

  it('reads a headline without the article under it', async () => {
    const articleLines = [460, 500, 540, 580, 620, 660].map(top => ({
      text: 'The vote followed a debate that lasted well into the night',
      fontSize: 26,
      top,
    }));
    const page = await renderPage([
      { text: 'Council approves new', fontSize: 72, top: 200 },
      { text: 'river bridge for 2031', fontSize: 72, top: 290 },
      ...articleLines,
    ]);

    expect(await readTitle(page)).toBe('council approves new river bridge for 2031');
  });

  it('leaves out small print', async () => {
    const { textRows } = await pool.labelPhoto(await renderPage(POSTER_LINES));

    expect(JSON.stringify(textRows)).not.toContain('recycled');
  });

  it('finds no text in a blank photo', async () => {
    const { textRows } = await pool.labelPhoto(await renderPage([]));

    expect(textRows).toEqual([]);
  });

  it('reads a tilted QR code', async () => {
    const link = 'https://samesky.test/invite/0123456789abcdef0123456789abcdef';
    const photo = await renderOnWall(await renderQrCode(link), 20);

    expect((await pool.labelPhoto(photo)).qrCodeTexts).toEqual([link]);
  });

  it.each([
    [1, 1],
    [4000, 1],
    [1, 4000],
  ])('reads an image of %d × %d pixels', async (width, height) => {
    const reading = await pool.labelPhoto(await createTestJpeg(width, height));

    expect(reading).toMatchObject({ textRows: [], qrCodeTexts: [] });
  });

  it('keeps the error code of a truncated image', async () => {
    const file = await renderPage(POSTER_LINES);

    const reading = pool.labelPhoto(file.subarray(0, file.length / 2));

    await expect(reading).rejects.toMatchObject({ name: 'AppError', code: 'UNREADABLE_IMAGE' });
  });

  it('resizes an upload', async () => {
    const upload = await pool.processUpload(await createTestJpeg(3200, 800));

    expect(upload).toMatchObject({ width: 1600, height: 400 });
  });

  it('decodes a HEIC upload', async () => {
    const upload = await pool.processUpload(await readHeicFixture());

    expect(upload).toMatchObject({ width: 96, height: 64 });
  });

  it('gives a poster a low nudity score', async () => {
    const { nudityScore } = await pool.processUpload(await renderPage(POSTER_LINES));

    expect(nudityScore).toBeLessThan(NUDITY_SCORE_THRESHOLD);
  });
});

describe('labeler worker after the queue timeout', () => {
  let pool: LabelerPool;

  beforeAll(async () => {
    pool = await startTestPool({ queueTimeoutMs: -1 });
  });
  afterAll(() => pool.close());

  it('refuses the task as SERVER_BUSY', async () => {
    const reading = pool.labelPhoto(await createTestJpeg());

    await expect(reading).rejects.toMatchObject({ code: 'SERVER_BUSY' });
  });
});
