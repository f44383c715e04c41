import { imageIdSchema } from '@samesky/contract';
import { Router } from 'express';
import { z } from 'zod';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { getUserId } from '../../http/authentication';
import { readImageFile } from '../../http/readImageFile';
import { IMAGE_VARIANTS, readImage, uploadImage } from './images.service';

const imageParamsSchema = z.object({ id: imageIdSchema, variant: z.enum(IMAGE_VARIANTS) });

/** Needs no token: the random id in the URL is the credential. */
export function createImageFileRouter(context: AppContext): Router {
  const router = Router();

  router.get('/images/:id/:variant.jpg', async (request, response) => {
    const { data: params } = imageParamsSchema.safeParse(request.params);
    const image = params && (await readImage(context, params.id, params.variant));
    if (!image) throw new AppError('IMAGE_NOT_FOUND', 'No image has this URL');
    response
      .set('Cache-Control', image.isSelfie ? 'no-store' : 'private, max-age=604800, immutable')
      .type('jpeg')
      .end(image.content);
  });

  return router;
}

export function createImageUploadRouter(context: AppContext): Router {
  const router = Router();

  router.post('/images', async (request, response) => {
    const userId = getUserId(request);
    await context.rateLimiter.enforceLimit('uploadsPerUser', userId);
    const file = await readImageFile(request, response);
    response.status(201).json(await uploadImage(context, userId, file));
  });

  return router;
}
