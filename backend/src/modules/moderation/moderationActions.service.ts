import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns/subMinutes';
import { delay } from 'es-toolkit';

import type { AppContext } from '../../context';
import { disconnectRoom, getUserRoom } from '../../realtime/rooms';
import { deleteAccount, eraseUserContent } from '../accounts/accountDeletion.service';
import { deleteChannelWithPosts } from '../channels/channelDeletion.service';
import { deleteChatForEveryone } from '../chats/chatDeletion.service';
import { purgeReleasedImages } from '../images/images.service';
import { eraseMessage } from '../messages/messageDeletion.service';
import { deletePostWithDiscussion } from '../posts/postDeletion.service';
import { leaveSelfieChat } from '../selfie/selfieMatch.service';
import type { ModerationAction, ModerationActionKind } from './moderationActions.repository';

/** An action that is still claimed after this long has failed, and runs again. */
const CLAIM_TIMEOUT_MINUTES = 1;
/** Several intervals of the job that calls `runPendingActions`. */
const SERVER_TIMEOUT_MS = 3000;
const POLL_INTERVAL_MS = 100;

async function removeAvatar(context: AppContext, userId: string): Promise<void> {
  await context.repositories.accounts.updateUser(userId, { avatarImageId: null });
  await purgeReleasedImages(context);
}

async function removeUserContent(context: AppContext, userId: string): Promise<void> {
  await eraseUserContent(context, userId);
  await removeAvatar(context, userId);
}

async function disconnectUser(context: AppContext, userId: string): Promise<void> {
  disconnectRoom(context.io, getUserRoom(userId));
  await leaveSelfieChat(context, userId);
}

type ActionHandler = (context: AppContext, targetId: string) => Promise<void>;

/** Each handler can be repeated, and succeeds if its target no longer exists. */
const ACTION_HANDLERS: Record<ModerationActionKind, ActionHandler> = {
  removeMessage: eraseMessage,
  removePost: deletePostWithDiscussion,
  removeChat: deleteChatForEveryone,
  removeChannel: deleteChannelWithPosts,
  removeAvatar,
  removeUserContent,
  removeAccount: deleteAccount,
  disconnectUser,
};

function claimNextAction({ clock, repositories }: AppContext): Promise<ModerationAction | null> {
  const now = clock.now();
  return repositories.reports.claimNextAction(now, subMinutes(now, CLAIM_TIMEOUT_MINUTES));
}

export async function runPendingActions(context: AppContext): Promise<void> {
  let action = await claimNextAction(context);
  while (action) {
    await ACTION_HANDLERS[action.kind](context, action.targetId);
    await context.repositories.reports.deleteAction(action.id);
    context.logger.info({ kind: action.kind, targetId: action.targetId }, 'Moderation action done');
    action = await claimNextAction(context);
  }
}

/**
 * For the operator's tool, which holds no sockets. It leaves the action to a running server, which
 * also informs the connected devices, and runs the action itself only if no server claims it.
 * Resolves to false if a server has claimed the action but not finished it.
 */
export async function dispatchAction(
  context: AppContext,
  kind: ModerationActionKind,
  targetId: string,
): Promise<boolean> {
  const { reports } = context.repositories;
  const id = randomUUID();
  await reports.insertAction({ id, kind, targetId }, context.clock.now());

  for (let elapsedMs = 0; elapsedMs < SERVER_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    await delay(POLL_INTERVAL_MS);
    if (!(await reports.isActionPending(id))) return true;
  }
  await runPendingActions(context);
  return !(await reports.isActionPending(id));
}
