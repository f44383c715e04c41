import { uniqBy } from 'es-toolkit';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { isRowError } from '../../errorMapping';
import { announceMessages, announceUncertainCommit, type StoredMessage } from './messages.events';
import type { NewMessage } from './messages.repository';
import type { LockMode } from './messageSending.repository';
import {
  authorizeMessage,
  formatMessageKey,
  loadSendRecords,
  type AuthorizedMessage,
} from './sendAuthorization.service';

export type { NewMessage };

/** The id of the stored message, or the refusal. */
export type SendOutcome = string | AppError;

async function storeMessages(
  context: AppContext,
  messages: AuthorizedMessage[],
  lockMode: LockMode,
): Promise<StoredMessage[]> {
  if (messages.length === 0) return [];
  const createdAt = context.clock.now();
  const insertions = await context.repositories.messageSending
    .insertMessages(messages, createdAt, lockMode)
    .catch((error: unknown) => {
      if (!isRowError(error)) announceUncertainCommit(context, messages);
      throw error;
    });
  const insertionsById = new Map(insertions.map(insertion => [insertion.id, insertion]));
  return messages.flatMap(message => {
    const insertion = insertionsById.get(message.id);
    return insertion ? { createdAt, ...message, ...insertion } : [];
  });
}

/**
 * Stores the permitted messages in one commit, then broadcasts them. Returns one outcome per
 * message, or none if its chat was skipped or has just been deleted. A repeat gets the original id
 * and is not broadcast again.
 */
export async function sendMessages(
  context: AppContext,
  messages: NewMessage[],
  lockMode: LockMode = 'wait',
): Promise<(SendOutcome | undefined)[]> {
  const records = await loadSendRecords(context, messages);
  const outcomes = new Map<string, SendOutcome>();
  const authorizedMessages: AuthorizedMessage[] = [];

  for (const message of uniqBy(messages, formatMessageKey)) {
    const storedId = records.findStoredId(message);
    if (storedId) {
      outcomes.set(formatMessageKey(message), storedId);
      continue;
    }
    try {
      authorizedMessages.push(await authorizeMessage(context, records, message));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      outcomes.set(formatMessageKey(message), error);
    }
  }

  const storedMessages = await storeMessages(context, authorizedMessages, lockMode);
  for (const message of storedMessages) outcomes.set(formatMessageKey(message), message.id);
  announceMessages(context, storedMessages);

  return messages.map(message => outcomes.get(formatMessageKey(message)));
}
