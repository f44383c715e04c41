import { linkPaths, type PushPayload } from '@samesky/contract';

import type { AppContext } from '../../context';
import type { AuthorizedMessage } from '../messages/sendAuthorization.service';
import { toPreview } from './notifications.responses';

function isNotifiable({ access, parentId }: AuthorizedMessage): boolean {
  return access.kind === 'dm' || (parentId !== null && access.kind !== 'selfie');
}

function createPayload({
  id,
  access,
  chatId,
  parentId,
  sender,
  text,
}: AuthorizedMessage): PushPayload {
  return {
    type: access.kind === 'dm' ? 'directMessage' : 'reply',
    sourceName: sender.username,
    path: parentId ? linkPaths.thread(chatId, parentId) : linkPaths.chat(chatId),
    preview: toPreview(text),
    messageId: id,
  };
}

/** Notifies the recipient of each direct message, and the author of each replied-to message. */
export async function notifyOfMessages(
  { pushGateway, repositories }: AppContext,
  storedMessages: AuthorizedMessage[],
): Promise<void> {
  const messages = storedMessages.filter(isNotifiable);
  if (messages.length === 0) return;
  const recipients = await repositories.notifications.listMessageRecipients(
    messages.map(message => message.id),
  );
  const recipientIds = new Map(recipients.map(({ messageId, userId }) => [messageId, userId]));

  await Promise.all(
    messages.map(async message => {
      const recipientId = recipientIds.get(message.id);
      if (recipientId) await pushGateway.send(recipientId, createPayload(message));
    }),
  );
}
