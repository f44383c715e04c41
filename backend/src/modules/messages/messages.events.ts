import { groupBy, retry, uniq, uniqBy } from 'es-toolkit';

import type { AppContext } from '../../context';
import { getChatRooms, getUserRoom } from '../../realtime/rooms';
import { notifyOfMessages } from '../notifications/messageNotifications.service';
import { announceDiscussionChange } from '../posts/posts.events';
import { NEW_MESSAGE_DEFAULTS } from './messages.repository';
import { toMessage } from './messages.responses';
import type { MessageInsertion, ThreadState } from './messageSending.repository';
import type { AuthorizedMessage } from './sendAuthorization.service';

const DATABASE_RETRY_OPTIONS = { retries: 600, delay: 1000 };

export interface StoredMessage extends AuthorizedMessage, MessageInsertion {
  createdAt: Date;
}

interface Frame {
  messages: StoredMessage[];
  blockerIds: string[];
}

/** Consecutive messages share a frame, unless one must be withheld from its sender's blockers. */
function splitIntoFrames(messages: StoredMessage[]): Frame[] {
  const frames: Frame[] = [];
  for (const message of messages) {
    const { blockerIds } = message.sender;
    const lastFrame = frames.at(-1);
    if (lastFrame?.blockerIds.length === 0 && blockerIds.length === 0) {
      lastFrame.messages.push(message);
    } else {
      frames.push({ messages: [message], blockerIds });
    }
  }
  return frames;
}

export function announceThreadCounts(
  { io }: AppContext,
  chatId: string,
  threads: ThreadState[],
): void {
  for (const thread of uniqBy(threads, ({ messageId }) => messageId)) {
    io.to(getChatRooms(chatId)).emit('thread.count', { chatId, ...thread });
  }
}

function announceChatMessages(
  context: AppContext,
  chatId: string,
  chatMessages: StoredMessage[],
): void {
  for (const frame of splitIntoFrames(chatMessages)) {
    const messages = frame.messages.map(message =>
      toMessage({ ownEmoji: null, ...message, ...NEW_MESSAGE_DEFAULTS }),
    );
    context.io
      .to(getChatRooms(chatId))
      .except(frame.blockerIds.map(getUserRoom))
      .emit('message.new', { chatId, messages });
  }
  announceThreadCounts(
    context,
    chatId,
    chatMessages.flatMap(message => message.thread ?? []),
  );

  const post = chatMessages[0]?.access.post;
  if (post) {
    context.tasks.startTask('announceDiscussionChange', () =>
      announceDiscussionChange(context, post),
    );
  }
}

export function announceMessages(context: AppContext, messages: StoredMessage[]): void {
  const messagesByChat = groupBy(messages, message => message.chatId);
  for (const [chatId, chatMessages] of Object.entries(messagesByChat)) {
    announceChatMessages(context, chatId, chatMessages);
  }
  context.tasks.startTask('notifyOfMessages', () => notifyOfMessages(context, messages));
}

/**
 * A statement whose connection failed may have committed, and a repeated send is not broadcast.
 * The chats' readers therefore refetch, as soon as the database answers again.
 */
export function announceUncertainCommit(context: AppContext, messages: AuthorizedMessage[]): void {
  context.tasks.startTask('announceUncertainCommit', async () => {
    await retry(() => context.repositories.checkConnection(), DATABASE_RETRY_OPTIONS);
    for (const chatId of uniq(messages.map(message => message.chatId))) {
      context.io.to(getChatRooms(chatId)).emit('history.changed', { chatId });
    }
  });
}
