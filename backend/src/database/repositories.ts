import type { Pool } from 'pg';

import { createJobRepository, type JobRepository } from '../jobs/jobs.repository';
import {
  createAccountDeletionRepository,
  type AccountDeletionRepository,
} from '../modules/accounts/accountDeletion.repository';
import {
  createAccountRepository,
  type AccountRepository,
} from '../modules/accounts/accounts.repository';
import { createBanRepository, type BanRepository } from '../modules/bans/bans.repository';
import { createBlockRepository, type BlockRepository } from '../modules/blocks/blocks.repository';
import {
  createCaptureRepository,
  type CaptureRepository,
} from '../modules/captures/captures.repository';
import {
  createChannelRepository,
  type ChannelRepository,
} from '../modules/channels/channels.repository';
import {
  createChatAccessRepository,
  type ChatAccessRepository,
} from '../modules/chats/chatAccess.repository';
import {
  createChatListRepository,
  type ChatListRepository,
} from '../modules/chats/chatList.repository';
import { createChatRepository, type ChatRepository } from '../modules/chats/chats.repository';
import {
  createDiscoverRepository,
  type DiscoverRepository,
} from '../modules/discover/discover.repository';
import {
  createDmRequestRepository,
  type DmRequestRepository,
} from '../modules/dm-requests/dmRequests.repository';
import {
  createEmailCodeRepository,
  type EmailCodeRepository,
} from '../modules/email/emailCodes.repository';
import {
  createFollowRepository,
  type FollowRepository,
} from '../modules/follows/follows.repository';
import { createImageRepository, type ImageRepository } from '../modules/images/images.repository';
import {
  createInviteRepository,
  type InviteRepository,
} from '../modules/invites/invites.repository';
import {
  createMembershipRepository,
  type MembershipRepository,
} from '../modules/memberships/memberships.repository';
import {
  createMessageDeletionRepository,
  type MessageDeletionRepository,
} from '../modules/messages/messageDeletion.repository';
import {
  createMessageRepository,
  type MessageRepository,
} from '../modules/messages/messages.repository';
import {
  createMessageSendingRepository,
  type MessageSendingRepository,
} from '../modules/messages/messageSending.repository';
import {
  createReportRepository,
  type ReportRepository,
} from '../modules/moderation/reports.repository';
import {
  createNotificationRepository,
  type NotificationRepository,
} from '../modules/notifications/notifications.repository';
import { createPostRepository, type PostRepository } from '../modules/posts/posts.repository';
import {
  createProfileRepository,
  type ProfileRepository,
} from '../modules/profiles/profiles.repository';
import {
  createReactionRepository,
  type ReactionRepository,
} from '../modules/reactions/reactions.repository';
import { createSelfieRepository, type SelfieRepository } from '../modules/selfie/selfie.repository';
import {
  createSessionRepository,
  type SessionRepository,
} from '../modules/sessions/sessions.repository';
import {
  createSuggestionRepository,
  type SuggestionRepository,
} from '../modules/suggestions/suggestions.repository';
import {
  createPublicLabelRepository,
  type PublicLabelRepository,
} from '../modules/topics/publicLabels.repository';
import { runTransaction, type Database } from './pool';

export interface Repositories {
  accountDeletion: AccountDeletionRepository;
  accounts: AccountRepository;
  blocks: BlockRepository;
  captures: CaptureRepository;
  channelBans: BanRepository;
  channels: ChannelRepository;
  chatAccess: ChatAccessRepository;
  chatBans: BanRepository;
  chatList: ChatListRepository;
  chats: ChatRepository;
  discover: DiscoverRepository;
  dmRequests: DmRequestRepository;
  emailCodes: EmailCodeRepository;
  follows: FollowRepository;
  images: ImageRepository;
  invites: InviteRepository;
  jobs: JobRepository;
  memberships: MembershipRepository;
  messageDeletion: MessageDeletionRepository;
  messages: MessageRepository;
  messageSending: MessageSendingRepository;
  notifications: NotificationRepository;
  posts: PostRepository;
  profiles: ProfileRepository;
  publicLabels: PublicLabelRepository;
  reactions: ReactionRepository;
  reports: ReportRepository;
  selfie: SelfieRepository;
  sessions: SessionRepository;
  suggestions: SuggestionRepository;
  checkConnection(): Promise<void>;
  /**
   * `operation` must use only the repositories that it is given: a call on the outer ones would
   * wait for a second pooled connection. Emit events after it resolves, never inside it.
   */
  runInTransaction<Result>(
    operation: (transaction: Repositories) => Promise<Result>,
  ): Promise<Result>;
}

function createRepositories(
  database: Database,
  runInTransaction: Repositories['runInTransaction'],
): Repositories {
  return {
    accountDeletion: createAccountDeletionRepository(database),
    accounts: createAccountRepository(database),
    blocks: createBlockRepository(database),
    captures: createCaptureRepository(database),
    channelBans: createBanRepository(database, 'channel_bans'),
    channels: createChannelRepository(database),
    chatAccess: createChatAccessRepository(database),
    chatBans: createBanRepository(database, 'chat_bans'),
    chatList: createChatListRepository(database),
    chats: createChatRepository(database),
    discover: createDiscoverRepository(database),
    dmRequests: createDmRequestRepository(database),
    emailCodes: createEmailCodeRepository(database),
    follows: createFollowRepository(database),
    images: createImageRepository(database),
    invites: createInviteRepository(database),
    jobs: createJobRepository(database),
    memberships: createMembershipRepository(database),
    messageDeletion: createMessageDeletionRepository(database),
    messages: createMessageRepository(database),
    messageSending: createMessageSendingRepository(database),
    notifications: createNotificationRepository(database),
    posts: createPostRepository(database),
    profiles: createProfileRepository(database),
    publicLabels: createPublicLabelRepository(database),
    reactions: createReactionRepository(database),
    reports: createReportRepository(database),
    selfie: createSelfieRepository(database),
    sessions: createSessionRepository(database),
    suggestions: createSuggestionRepository(database),
    async checkConnection() {
      await database.query('SELECT 1');
    },
    runInTransaction,
  };
}

function rejectNestedTransaction(): never {
  throw new Error('runInTransaction was called inside a transaction');
}

export function createPostgresRepositories(pool: Pool): Repositories {
  return createRepositories(pool, operation =>
    runTransaction(pool, connection =>
      operation(createRepositories(connection, rejectNestedTransaction)),
    ),
  );
}
