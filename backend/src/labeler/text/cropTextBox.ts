import type { RgbImage } from '../../imaging/decodeImage';
import type { TextBox } from './textBox';

function interpolateValue(start = 0, end = 0, fraction: number): number {
  return start + fraction * (end - start);
}

/** Writes the bilinear sample at `x`, `y`. Outside the image, that is the nearest edge's color. */
function copyPixel(
  image: RgbImage,
  x: number,
  y: number,
  target: Uint8Array,
  offset: number,
): void {
  const { pixels, width, height } = image;
  const column = Math.min(Math.max(x - 0.5, 0), width - 1);
  const row = Math.min(Math.max(y - 0.5, 0), height - 1);
  const left = Math.floor(column);
  const top = Math.floor(row);
  for (let channel = 0; channel < 3; channel++) {
    const topIndex = 3 * (top * width + left) + channel;
    const bottomIndex = topIndex + 3 * width;
    target[offset + channel] = interpolateValue(
      interpolateValue(pixels[topIndex], pixels[topIndex + 3], column - left),
      interpolateValue(pixels[bottomIndex], pixels[bottomIndex + 3], column - left),
      row - top,
    );
  }
}

/** Returns the content of `box`, upright and scaled to `width` × `height`. */
export function cropTextBox(
  image: RgbImage,
  box: TextBox,
  width: number,
  height: number,
): RgbImage {
  const pixels = new Uint8Array(3 * width * height);
  const cosine = Math.cos(box.angle);
  const sine = Math.sin(box.angle);
  for (let row = 0; row < height; row++) {
    const offsetY = ((row + 0.5) / height - 0.5) * box.height;
    for (let column = 0; column < width; column++) {
      const offsetX = ((column + 0.5) / width - 0.5) * box.width;
      const x = box.center.x + offsetX * cosine - offsetY * sine;
      const y = box.center.y + offsetX * sine + offsetY * cosine;
      copyPixel(image, x, y, pixels, 3 * (row * width + column));
    }
  }
  return { pixels, width, height };
}
