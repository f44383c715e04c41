import { IMAGE_MAX_BYTES } from '@samesky/contract';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import sharp from 'sharp';

import { setUpTestBackend, STORES } from '../../../../test/backend/testBackend';
import {
  createTestCanvas,
  createTestJpeg,
  fetchImage,
  uploadTestImage,
} from '../../../../test/factories/images';
import { createTestUser } from '../../../../test/factories/users';

describe.each(STORES)('images on %s', store => {
  const backend = setUpTestBackend(store);

  async function uploadFile(file: Buffer) {
    const user = await createTestUser(backend);
    return user.postImage('/images', file);
  }

  it('resizes an upload to 1,600 pixels on the long edge', async () => {
    const response = await uploadFile(await createTestJpeg(3200, 800));

    expect(response.body).toMatchObject({ width: 1600, height: 400 });
  });

  it('applies the EXIF orientation', async () => {
    const file = await createTestCanvas(80, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const response = await uploadFile(file);

    expect(response.body).toMatchObject({ width: 40, height: 80 });
  });

  it('serves an upload without its GPS metadata', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 0/1' } };
    const { body: image } = await uploadFile(
      await createTestCanvas().withExif(exif).jpeg().toBuffer(),
    );

    const { body: servedFile } = await fetchImage(backend, image.url).expect(200);

    expect((await sharp(servedFile).metadata()).exif).toBeUndefined();
  });

  it('decodes a file by its content, whatever its name', async () => {
    const response = await uploadFile(await createTestCanvas().webp().toBuffer());

    expect(response.status).toBe(201);
  });

  it('answers a file over 10 MB with 413', async () => {
    const response = await uploadFile(Buffer.alloc(IMAGE_MAX_BYTES + 1));

    expect(response.status).toBe(413);
  });

  it.each([
    ['text', 'not an image'],
    ['an SVG document', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('answers %s with 415', async (_description, content) => {
    const response = await uploadFile(Buffer.from(content));

    expect(response.status).toBe(415);
  });

  it('refuses an image with a high nudity score', async () => {
    backend.labeler.nudityScore = 1;

    const response = await uploadFile(await createTestJpeg());

    expect(response.body.error.code).toBe('EXPLICIT_IMAGE');
  });

  it('keeps a recent upload that is not attached yet', async () => {
    const image = await uploadTestImage(await createTestUser(backend));

    await backend.advanceTime(hoursToMilliseconds(23));

    expect((await fetchImage(backend, image.url)).status).toBe(200);
  });

  it('purges an upload that is never attached', async () => {
    await uploadTestImage(await createTestUser(backend));

    await backend.advanceTime(hoursToMilliseconds(25));

    expect(backend.imageStore.files.size).toBe(0);
  });
});
