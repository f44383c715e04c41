import { Mutex } from 'es-toolkit';

import type { Repositories } from '../../backend/src/database/repositories';
import { createMemoryAccountDeletionRepository } from './accountDeletion.memory';
import { createMemoryAccountRepository } from './accounts.memory';
import { createMemoryBanRepository } from './bans.memory';
import { createMemoryBlockRepository } from './blocks.memory';
import { createMemoryCaptureRepository } from './captures.memory';
import { createMemoryChannelRepository } from './channels.memory';
import { createMemoryChatAccessRepository } from './chatAccess.memory';
import { createMemoryChatListRepository } from './chatList.memory';
import { createMemoryChatRepository } from './chats.memory';
import { createMemoryDiscoverRepository } from './discover.memory';
import { createMemoryDmRequestRepository } from './dmRequests.memory';
import { createMemoryEmailCodeRepository } from './emailCodes.memory';
import { createMemoryFollowRepository } from './follows.memory';
import { createMemoryImageRepository } from './images.memory';
import { createMemoryInviteRepository } from './invites.memory';
import { createMemoryJobRepository } from './jobs.memory';
import { createMemoryMembershipRepository } from './memberships.memory';
import { createMemoryTables } from './memoryTables';
import { createMemoryMessageDeletionRepository } from './messageDeletion.memory';
import { createMemoryMessageRepository } from './messages.memory';
import { createMemoryMessageSendingRepository } from './messageSending.memory';
import { createMemoryNotificationRepository } from './notifications.memory';
import { createMemoryPostRepository } from './posts.memory';
import { createMemoryProfileRepository } from './profiles.memory';
import { createMemoryPublicLabelRepository } from './publicLabels.memory';
import { createMemoryReactionRepository } from './reactions.memory';
import { createMemoryReportRepository } from './reports.memory';
import { createMemorySelfieRepository } from './selfie.memory';
import { createMemorySessionRepository } from './sessions.memory';
import { createMemorySuggestionRepository } from './suggestions.memory';

export function createMemoryRepositories(): Repositories {
  const tables = createMemoryTables();
  const transactionMutex = new Mutex();

  const repositories: Repositories = {
    accountDeletion: createMemoryAccountDeletionRepository(tables),
    accounts: createMemoryAccountRepository(tables),
    blocks: createMemoryBlockRepository(tables),
    captures: createMemoryCaptureRepository(tables),
    channelBans: createMemoryBanRepository(tables),
    channels: createMemoryChannelRepository(tables),
    chatAccess: createMemoryChatAccessRepository(tables),
    chatBans: createMemoryBanRepository(tables),
    chatList: createMemoryChatListRepository(tables),
    chats: createMemoryChatRepository(tables),
    discover: createMemoryDiscoverRepository(tables),
    dmRequests: createMemoryDmRequestRepository(tables),
    emailCodes: createMemoryEmailCodeRepository(tables),
    follows: createMemoryFollowRepository(tables),
    images: createMemoryImageRepository(tables),
    invites: createMemoryInviteRepository(tables),
    jobs: createMemoryJobRepository(),
    memberships: createMemoryMembershipRepository(tables),
    messageDeletion: createMemoryMessageDeletionRepository(tables),
    messages: createMemoryMessageRepository(tables),
    messageSending: createMemoryMessageSendingRepository(tables),
    notifications: createMemoryNotificationRepository(tables),
    posts: createMemoryPostRepository(tables),
    profiles: createMemoryProfileRepository(tables),
    publicLabels: createMemoryPublicLabelRepository(tables),
    reactions: createMemoryReactionRepository(tables),
    reports: createMemoryReportRepository(tables),
    selfie: createMemorySelfieRepository(tables),
    sessions: createMemorySessionRepository(tables),
    suggestions: createMemorySuggestionRepository(tables),
    checkConnection: () => Promise.resolve(),

    // Transactions run one at a time, which replaces row locks. There is no rollback.
    async runInTransaction(operation) {
      await transactionMutex.acquire();
      try {
        return await operation(repositories);
      } finally {
        transactionMutex.release();
      }
    },
  };
  return repositories;
}
