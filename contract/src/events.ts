import type { ChannelServerEvents } from './channels';
import type { ChatServerEvents } from './chats';
import type { DmRequestServerEvents } from './dmRequests';
import type { MessageClientEvents, MessageServerEvents } from './messages';
import type { ModerationServerEvents } from './moderation';
import type { NotificationClientEvents, NotificationServerEvents } from './notifications';
import type { PostClientEvents, PostServerEvents } from './posts';
import type { SelfieClientEvents, SelfieServerEvents } from './selfie';

export interface ClientEvents
  extends MessageClientEvents, NotificationClientEvents, PostClientEvents, SelfieClientEvents {}

export interface ServerEvents
  extends
    ChannelServerEvents,
    ChatServerEvents,
    DmRequestServerEvents,
    MessageServerEvents,
    ModerationServerEvents,
    NotificationServerEvents,
    PostServerEvents,
    SelfieServerEvents {}
