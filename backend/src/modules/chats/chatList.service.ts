import { idSchema, type ChatListItem, type Page, type PageQuery } from '@samesky/contract';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { createPage, cursorTimeSchema, decodeCursor } from '../../pagination';
import { toChatListItem } from './chats.responses';

const positionSchema = z.object({
  lastActivityAt: cursorTimeSchema,
  id: idSchema,
});

export async function listChats(
  context: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ChatListItem>> {
  const position = decodeCursor(cursor, positionSchema);
  const chats = await context.repositories.chatList.listChats(userId, position, limit + 1);
  return createPage(chats.map(toChatListItem), limit, ({ lastActivityAt, id }) => ({
    lastActivityAt,
    id,
  }));
}
