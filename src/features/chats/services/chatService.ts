import {
  PAGE_MAX_SIZE,
  type Chat,
  type ChatListItem,
  type CreateChatRequest,
  type Page,
  type UpdateChatRequest,
} from '@samesky/contract';
import type { AxiosInstance } from 'axios';
import { uniqBy } from 'es-toolkit/array';

async function fetchChatPage(http: AxiosInstance, cursor?: string): Promise<Page<ChatListItem>> {
  const params = { cursor, limit: PAGE_MAX_SIZE };
  return (await http.get<Page<ChatListItem>>('/chats', { params })).data;
}

/** Loads every page, because the filters and the tab badge cover all of the user's chats. */
export async function fetchAllChats(http: AxiosInstance): Promise<ChatListItem[]> {
  let page = await fetchChatPage(http);
  if (!page.nextCursor) return page.items;

  const chats = [...page.items];
  while (page.nextCursor) {
    page = await fetchChatPage(http, page.nextCursor);
    chats.push(...page.items);
  }
  // A chat that got a message during the loop has moved from a later page to the first.
  const firstPage = await fetchChatPage(http);
  return uniqBy([...firstPage.items, ...chats], chat => chat.id);
}

export async function createChat(http: AxiosInstance, request: CreateChatRequest): Promise<Chat> {
  return (await http.post<Chat>('/chats', request)).data;
}

export async function updateChat(
  http: AxiosInstance,
  chatId: string,
  changes: UpdateChatRequest,
): Promise<Chat> {
  return (await http.patch<Chat>(`/chats/${chatId}`, changes)).data;
}

export async function deleteChat(http: AxiosInstance, chatId: string): Promise<void> {
  await http.delete(`/chats/${chatId}`);
}

export async function joinChat(
  http: AxiosInstance,
  chatId: string,
  inviteToken?: string,
): Promise<Chat> {
  return (await http.post<Chat>(`/chats/${chatId}/join`, { inviteToken })).data;
}

export async function setChatMuted(
  http: AxiosInstance,
  chatId: string,
  isMuted: boolean,
): Promise<Chat> {
  const method = isMuted ? 'PUT' : 'DELETE';
  return (await http.request<Chat>({ method, url: `/chats/${chatId}/mute` })).data;
}
