import type { UserRecord } from '../../backend/src/modules/accounts/accounts.repository';
import type { BlockRecord } from '../../backend/src/modules/blocks/blocks.repository';
import type { CaptureRecord } from '../../backend/src/modules/captures/captures.repository';
import type { ChannelRecord } from '../../backend/src/modules/channels/channels.repository';
import type { ChatRecord } from '../../backend/src/modules/chats/chats.repository';
import type { DmRequestRecord } from '../../backend/src/modules/dm-requests/dmRequests.repository';
import type {
  EmailCodeKey,
  EmailCodeState,
} from '../../backend/src/modules/email/emailCodes.repository';
import type { FollowRecord } from '../../backend/src/modules/follows/follows.repository';
import type { ImageRecord } from '../../backend/src/modules/images/images.repository';
import type { MembershipRecord } from '../../backend/src/modules/memberships/memberships.repository';
import type { MessageRecord } from '../../backend/src/modules/messages/messages.repository';
import type { ReportRecord } from '../../backend/src/modules/moderation/reports.repository';
import type { NotificationRecord } from '../../backend/src/modules/notifications/notifications.repository';
import type { PostRecord } from '../../backend/src/modules/posts/posts.repository';
import type { ReactionRecord } from '../../backend/src/modules/reactions/reactions.repository';
import type { SelfieEntryRecord } from '../../backend/src/modules/selfie/selfie.repository';
import type { SessionRecord } from '../../backend/src/modules/sessions/sessions.repository';

/** The tables that more than one repository reads. Repositories return copies of these rows. */
export interface MemoryTables {
  /** `targetId` is the id of a chat or a channel. */
  bans: { targetId: string; userId: string }[];
  blocks: BlockRecord[];
  captures: CaptureRecord[];
  channels: ChannelRecord[];
  chats: ChatRecord[];
  discussionReads: { chatId: string; userId: string; lastReadSequence: number }[];
  dmRequests: DmRequestRecord[];
  emailCodes: (EmailCodeKey & EmailCodeState & { updatedAt: Date })[];
  follows: FollowRecord[];
  images: (ImageRecord & { wasAttached: boolean })[];
  memberships: MembershipRecord[];
  messages: MessageRecord[];
  notifications: NotificationRecord[];
  posts: PostRecord[];
  reactions: ReactionRecord[];
  reports: ReportRecord[];
  selfieEntries: SelfieEntryRecord[];
  sessions: SessionRecord[];
  users: UserRecord[];
}

export function createMemoryTables(): MemoryTables {
  return {
    bans: [],
    blocks: [],
    captures: [],
    channels: [],
    chats: [],
    discussionReads: [],
    dmRequests: [],
    emailCodes: [],
    follows: [],
    images: [],
    memberships: [],
    messages: [],
    notifications: [],
    posts: [],
    reactions: [],
    reports: [],
    selfieEntries: [],
    sessions: [],
    users: [],
  };
}

export function copyRow<Row extends object>(row: Row | undefined): Row | null {
  return row ? { ...row } : null;
}

/** Call this whenever a row starts to refer to `imageId`, as a trigger does in PostgreSQL. */
export function markImageAttached(tables: MemoryTables, imageId: string | null | undefined): void {
  const image = tables.images.find(({ id }) => id === imageId);
  if (image) image.wasAttached = true;
}
