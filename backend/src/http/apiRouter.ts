import express, { Router } from 'express';

import { AppError } from '../appError';
import type { AppContext } from '../context';
import { createAccountRouter, createSignUpRouter } from '../modules/accounts/accounts.router';
import { createBanRouter } from '../modules/bans/bans.router';
import { createBlockRouter } from '../modules/blocks/blocks.router';
import { createCaptureRouter } from '../modules/captures/captures.router';
import { createChannelRouter } from '../modules/channels/channels.router';
import { createChatRouter } from '../modules/chats/chats.router';
import { createDiscoverRouter } from '../modules/discover/discover.router';
import { createDmRequestRouter } from '../modules/dm-requests/dmRequests.router';
import { createEmailRouter } from '../modules/email/email.router';
import { createFollowRouter } from '../modules/follows/follows.router';
import { createImageFileRouter, createImageUploadRouter } from '../modules/images/images.router';
import { createInviteRouter } from '../modules/invites/invites.router';
import { createMembershipRouter } from '../modules/memberships/memberships.router';
import { createMessageRouter } from '../modules/messages/messages.router';
import { createReportRouter } from '../modules/moderation/reports.router';
import { createNotificationRouter } from '../modules/notifications/notifications.router';
import { createPostRouter } from '../modules/posts/posts.router';
import { createProfileRouter } from '../modules/profiles/profiles.router';
import { createReactionRouter } from '../modules/reactions/reactions.router';
import { createSelfieRouter } from '../modules/selfie/selfie.router';
import { createSessionRouter } from '../modules/sessions/sessions.router';
import { createSuggestionRouter } from '../modules/suggestions/suggestions.router';
import { createSystemRouter } from '../modules/system/system.router';
import { createTopicRouter } from '../modules/topics/topics.router';
import { createSessionResolver, requireSession } from './authentication';

export function createApiRouter(context: AppContext): Router {
  const router = Router();
  router.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  router.use(createImageFileRouter(context));
  router.use(createSessionResolver(context));
  router.use(express.json());

  router.use(createEmailRouter(context));
  router.use(createInviteRouter(context));
  router.use(createProfileRouter(context));
  router.use(createSignUpRouter(context));
  router.use(createSystemRouter(context));

  router.use(requireSession);
  router.use(createAccountRouter(context));
  router.use(createBanRouter(context));
  router.use(createBlockRouter(context));
  router.use(createCaptureRouter(context));
  router.use(createChannelRouter(context));
  router.use(createChatRouter(context));
  router.use(createDiscoverRouter(context));
  router.use(createDmRequestRouter(context));
  router.use(createFollowRouter(context));
  router.use(createImageUploadRouter(context));
  router.use(createMembershipRouter(context));
  router.use(createMessageRouter(context));
  router.use(createNotificationRouter(context));
  router.use(createPostRouter(context));
  router.use(createReactionRouter(context));
  router.use(createReportRouter(context));
  router.use(createSelfieRouter(context));
  router.use(createSessionRouter(context));
  router.use(createSuggestionRouter(context));
  router.use(createTopicRouter(context));

  router.use(request => {
    throw new AppError('ROUTE_NOT_FOUND', `No route matches ${request.method} ${request.path}`);
  });
  return router;
}
