import { readFile } from 'node:fs/promises';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { openRgbImage, type RgbImage } from '../imaging/decodeImage';

const QR_CODE_MAX_COUNT = 4;

/** Returns the content of each QR code in the image. */
export type QrCodeReader = (image: RgbImage) => Promise<string[]>;

export async function loadQrCodeReader(): Promise<QrCodeReader> {
  // Without `wasmBinary`, the library downloads the module from a CDN.
  const wasmFile = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  await prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(wasmFile).buffer },
    fireImmediately: true,
  });

  return async image => {
    const pixels = await openRgbImage(image).ensureAlpha().raw().toBuffer();
    const data = new Uint8ClampedArray(pixels.buffer, pixels.byteOffset, pixels.length);
    const results = await readBarcodes(
      { data, width: image.width, height: image.height },
      { formats: ['QRCode'], maxNumberOfSymbols: QR_CODE_MAX_COUNT },
    );
    return results.map(result => result.text);
  };
}
