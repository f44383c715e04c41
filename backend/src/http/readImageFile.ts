import { promisify } from 'node:util';

import { IMAGE_MAX_BYTES } from '@samesky/contract';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import { AppError } from '../appError';
import { assertAcceptableImage } from '../imaging/assertAcceptableImage';

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: IMAGE_MAX_BYTES, files: 1, fields: 10, fieldSize: 1024 } }).single(
    'image',
  ),
);

/** Reads the multipart field `image` into memory. The text fields become `request.body`. */
export async function readImageFile(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new AppError('IMAGE_TOO_LARGE', `The image exceeds ${IMAGE_MAX_BYTES} bytes`);
    }
    throw new AppError('INVALID_INPUT', `The multipart body is invalid (${String(error)})`);
  }
  if (!request.file) throw new AppError('INVALID_INPUT', 'The multipart field "image" is missing');
  await assertAcceptableImage(request.file.buffer);
  return request.file.buffer;
}
