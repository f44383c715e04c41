import type { UploadedImage } from '@samesky/contract';
import sharp from 'sharp';
import supertest from 'supertest';

import type { TestUser } from './users';

export function createTestCanvas(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#f0567a' } });
}

export function createTestJpeg(width?: number, height?: number): Promise<Buffer> {
  return createTestCanvas(width, height).jpeg().toBuffer();
}

export async function uploadTestImage(user: TestUser): Promise<UploadedImage> {
  return (await user.postImage('/images', await createTestJpeg()).expect(201)).body;
}

export function fetchImage(backend: { url: string }, imageUrl: string) {
  return supertest(backend.url).get(imageUrl);
}
