import type { RgbImage } from '../../imaging/decodeImage';
import { computeInputSize, createNetworkInput } from './networkInput';

const SIZE = { width: 32, height: 32 };

function createSolidImage(colour: number[]): RgbImage {
  const length = SIZE.width * SIZE.height * 3;
  return { ...SIZE, pixels: Uint8Array.from({ length }, (_, index) => colour[index % 3] ?? 0) };
}

async function readFirstInputPixel(image: RgbImage): Promise<unknown[]> {
  const { input } = await createNetworkInput(image, SIZE);
  return [0, 1, 2].map(channel => input.data[channel * SIZE.width * SIZE.height]);
}

describe('computeInputSize', () => {
  it('keeps a portrait image upright and unstretched', () => {
    expect(computeInputSize({ width: 900, height: 1600 }, 288)).toEqual({
      width: 224,
      height: 384,
    });
  });

  it('limits the aspect ratio of a thin strip', () => {
    expect(computeInputSize({ width: 1600, height: 1 }, 288)).toEqual({ width: 512, height: 160 });
  });
});

describe('createNetworkInput', () => {
  it('brightens a dim image and keeps its hue', async () => {
    expect(await readFirstInputPixel(createSolidImage([80, 40, 20]))).toEqual([1, 0.5, 0.25]);
  });

  it('leaves an almost black image dark', async () => {
    const [red] = await readFirstInputPixel(createSolidImage([4, 4, 4]));

    expect(red).toBeLessThan(0.1);
  });
});
