import {
  createPostRequestSchema,
  idParamsSchema,
  pageQuerySchema,
  updatePostRequestSchema,
} from '@samesky/contract';
import { Router } from 'express';

import type { AppContext } from '../../context';
import { getUserId } from '../../http/authentication';
import { deleteOwnPost } from './postDeletion.service';
import { createPost, getPost, listPosts, setPostPinned, updatePost } from './posts.service';

export function createPostRouter(context: AppContext): Router {
  const router = Router();

  router.get('/channels/:id/posts', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const query = pageQuerySchema.parse(request.query);
    response.json(await listPosts(context, getUserId(request), id, query));
  });

  router.post('/channels/:id/posts', async (request, response) => {
    const userId = getUserId(request);
    const { id } = idParamsSchema.parse(request.params);
    const body = createPostRequestSchema.parse(request.body);
    await context.rateLimiter.enforceLimit('postsPerUser', userId);
    response.status(201).json(await createPost(context, userId, id, body));
  });

  router.get('/posts/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getPost(context, getUserId(request), id));
  });

  router.patch('/posts/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const body = updatePostRequestSchema.parse(request.body);
    response.json(await updatePost(context, getUserId(request), id, body));
  });

  router.delete('/posts/:id', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await deleteOwnPost(context, getUserId(request), id);
    response.status(204).end();
  });

  router.put('/posts/:id/pin', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await setPostPinned(context, getUserId(request), id, true);
    response.status(204).end();
  });

  router.delete('/posts/:id/pin', async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await setPostPinned(context, getUserId(request), id, false);
    response.status(204).end();
  });

  return router;
}
