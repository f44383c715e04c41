import type { AppContext } from '../../context';
import { purgeReleasedImages } from '../images/images.service';
import { requireChatAdmin } from './chatAuthorization.service';
import { announceChatDeletion } from './chats.events';

/** Deletes the chat with its messages and their images. Checks no permission. */
export async function deleteChatForEveryone(context: AppContext, chatId: string): Promise<void> {
  await context.repositories.chats.deleteChats([chatId]);
  announceChatDeletion(context.io, chatId);
  await purgeReleasedImages(context);
}

export async function deleteChat(
  context: AppContext,
  userId: string,
  chatId: string,
): Promise<void> {
  await requireChatAdmin(context.repositories, userId, chatId);
  await deleteChatForEveryone(context, chatId);
}
