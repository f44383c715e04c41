import sharp from 'sharp';

import { createTestCanvas } from '../../../test/factories/images';
import { readHeicFixture } from '../../../test/fixtures/readHeicFixture';
import { decodeImage, type RgbImage } from './decodeImage';

function isFirstPixelRed({ pixels: [red = 0, green = 0, blue = 0] }: RgbImage): boolean {
  return red > green + 60 && red > blue + 60;
}

describe('decodeImage', () => {
  it('decodes a HEIC file upright', async () => {
    expect(isFirstPixelRed(await decodeImage(await readHeicFixture()))).toBe(true);
  });

  it('converts CMYK to RGB', async () => {
    const file = await createTestCanvas().toColourspace('cmyk').jpeg().toBuffer();

    expect(isFirstPixelRed(await decodeImage(file))).toBe(true);
  });

  it.each(['b-w', 'grey16', 'rgb16'])('returns three bytes a pixel for %s', async colorSpace => {
    const file = await createTestCanvas(4, 2).toColourspace(colorSpace).png().toBuffer();

    expect((await decodeImage(file)).pixels).toHaveLength(4 * 2 * 3);
  });

  it('fills transparent pixels with white', async () => {
    const canvas = sharp({ create: { width: 1, height: 1, channels: 4, background: '#0000' } });

    const { pixels } = await decodeImage(await canvas.png().toBuffer());

    expect([...pixels]).toEqual([255, 255, 255]);
  });
});
