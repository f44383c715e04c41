import { getChatPermissions } from '@samesky/contract';
import { uniq, uniqBy } from 'es-toolkit';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import type { ChatAccess } from '../chats/chatAccess.repository';
import { assertReadable, formatPairKey } from '../chats/chatAccess.service';
import type { ImageSize } from '../images/images.repository';
import { requireAttachableImage } from '../images/images.service';
import type { MessageRecord, NewMessage } from './messages.repository';
import { createMessageNotFoundError, createPermissionError } from './messages.service';
import type { MessageKey, Sender } from './messageSending.repository';

/** The records that decide the outcome of a list of sends, loaded in one round of queries. */
interface SendRecords {
  findStoredId(message: NewMessage): string | undefined;
  findAccess(message: NewMessage): ChatAccess | undefined;
  sendersById: Map<string, Sender>;
  rootsById: Map<string, MessageRecord>;
}

export interface AuthorizedMessage extends NewMessage {
  access: ChatAccess;
  sender: Sender;
  image: ImageSize | null;
}

export function formatMessageKey({ senderId, clientMessageId }: MessageKey): string {
  return `${senderId} ${clientMessageId}`;
}

export async function loadSendRecords(
  { repositories }: AppContext,
  messages: NewMessage[],
): Promise<SendRecords> {
  const pairs = messages.map(({ chatId, senderId }) => ({ chatId, userId: senderId }));
  const rootIds = messages.flatMap(message => message.parentId ?? []);
  const [storedKeys, accessList, senders, roots] = await Promise.all([
    repositories.messageSending.listStoredKeys(messages),
    repositories.chatAccess.listAccess(uniqBy(pairs, formatPairKey)),
    repositories.messageSending.listSenders(uniq(messages.map(message => message.senderId))),
    rootIds.length > 0 ? repositories.messages.listMessagesById(rootIds) : [],
  ]);

  const storedIds = new Map(storedKeys.map(key => [formatMessageKey(key), key.id]));
  const accessByPair = new Map(accessList.map(access => [formatPairKey(access), access]));
  return {
    findStoredId: message => storedIds.get(formatMessageKey(message)),
    findAccess: ({ chatId, senderId }) =>
      accessByPair.get(formatPairKey({ chatId, userId: senderId })),
    sendersById: new Map(senders.map(sender => [sender.id, sender])),
    rootsById: new Map(roots.map(root => [root.id, root])),
  };
}

function assertThreadRoot(root: MessageRecord | undefined, rootId: string, chatId: string): void {
  if (root?.chatId !== chatId || (root.deletedAt && root.replyCount === 0)) {
    throw createMessageNotFoundError(rootId);
  }
  if (root.parentId) {
    throw new AppError('INVALID_THREAD_ROOT', `parentId ${rootId} is itself a reply`);
  }
}

/** Throws the refusal, if there is one. */
export async function authorizeMessage(
  context: AppContext,
  records: SendRecords,
  message: NewMessage,
): Promise<AuthorizedMessage> {
  const { chatId, senderId, parentId, imageId } = message;
  const sender = records.sendersById.get(senderId);
  if (!sender) throw new AppError('ACCOUNT_SUSPENDED', 'The account is suspended or deleted');

  const access = records.findAccess(message);
  assertReadable(access, chatId);
  const { canPostMessage, canReplyInThread } = getChatPermissions(access);
  if (!(parentId ? canReplyInThread : canPostMessage)) throw createPermissionError(access);
  if (access.isBlocked) throw new AppError('BLOCKED', `A block has ended chat ${chatId}`);
  if (parentId) assertThreadRoot(records.rootsById.get(parentId), parentId, chatId);

  const image = imageId ? await requireAttachableImage(context, senderId, imageId) : null;
  // A leading spread would give each object its own V8 shape, which slows every later access.
  return { access, sender, image, ...message };
}
