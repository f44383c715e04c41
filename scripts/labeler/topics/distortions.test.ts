import type { RgbImage } from '../../../backend/src/imaging/decodeImage';
import { cropToAspectRatio, tiltImage } from './distortions';

const WHITE_IMAGE: RgbImage = {
  pixels: new Uint8Array(320 * 240 * 3).fill(255),
  width: 320,
  height: 240,
};

describe('tiltImage', () => {
  it.each([-22, 15])(
    'crops away the empty corners after a rotation of %d degrees',
    async degrees => {
      const { pixels } = await tiltImage(WHITE_IMAGE, degrees);

      const darkShare = pixels.filter(level => level < 128).length / pixels.length;
      expect(darkShare).toBeLessThan(0.001);
    },
  );
});

describe('cropToAspectRatio', () => {
  it('keeps the full height when it crops a landscape image to portrait', async () => {
    const { width, height } = await cropToAspectRatio(WHITE_IMAGE, 9 / 16);

    expect({ width, height }).toEqual({ width: 135, height: 240 });
  });
});
