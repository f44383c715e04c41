import type { Sharp } from 'sharp';

import { openRgbImage, type RgbImage } from '../../../backend/src/imaging/decodeImage';

async function renderImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

function cropCentre(image: RgbImage, width: number, height: number): Promise<RgbImage> {
  return renderImage(
    openRgbImage(image).extract({
      left: Math.floor((image.width - width) / 2),
      top: Math.floor((image.height - height) / 2),
      width: Math.ceil(width),
      height: Math.ceil(height),
    }),
  );
}

/** `aspectRatio` is width divided by height. */
export function cropToAspectRatio(image: RgbImage, aspectRatio: number): Promise<RgbImage> {
  return cropCentre(
    image,
    Math.min(image.width, image.height * aspectRatio),
    Math.min(image.height, image.width / aspectRatio),
  );
}

/** Rotates `image`, then crops it so that no empty corner remains. */
export async function tiltImage(image: RgbImage, degrees: number): Promise<RgbImage> {
  const { width, height } = image;
  const radians = Math.abs((degrees * Math.PI) / 180);
  const elongation = Math.max(width / height, height / width);
  const scale = 1 / (Math.cos(radians) + elongation * Math.sin(radians));
  const rotatedImage = await renderImage(openRgbImage(image).rotate(degrees));
  return cropCentre(rotatedImage, width * scale, height * scale);
}

/** `relativeSigma` is the Gaussian's standard deviation as a fraction of the long edge. */
export function blurImage(image: RgbImage, relativeSigma: number): Promise<RgbImage> {
  const minSigma = 0.3;
  const sigma = Math.max(relativeSigma * Math.max(image.width, image.height), minSigma);
  return renderImage(openRgbImage(image).blur({ sigma, minAmplitude: 0.05 }));
}

/** Maps white to `brightness` (0 to 1), and darkens shadows further as underexposure does. */
export function dimImage(image: RgbImage, brightness: number): RgbImage {
  const shadowGamma = 1.3;
  const levels = Uint8Array.from({ length: 256 }, (_, level) =>
    Math.round(255 * brightness * (level / 255) ** shadowGamma),
  );
  return { ...image, pixels: image.pixels.map(level => levels[level] ?? 0) };
}

/** Imitates a careless phone photo. The bytes of `seed` determine every random choice. */
export async function distortRandomly(image: RgbImage, seed: Buffer): Promise<RgbImage> {
  let seedOffset = 0;
  function sampleUniform(minimum: number, maximum: number): number {
    return minimum + ((maximum - minimum) * seed.readUInt8(seedOffset++)) / 255;
  }

  let result = image;
  if (sampleUniform(0, 1) < 0.35)
    result = await cropToAspectRatio(result, sampleUniform(0.56, 0.8));
  if (sampleUniform(0, 1) < 0.7) result = await tiltImage(result, sampleUniform(-22, 22));
  if (sampleUniform(0, 1) < 0.55) result = await blurImage(result, sampleUniform(0.002, 0.009));
  if (sampleUniform(0, 1) < 0.35) result = dimImage(result, sampleUniform(0.2, 0.7));
  return result;
}
