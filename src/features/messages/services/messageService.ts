import type { Chat, Message, Page } from '@samesky/contract';
import type { AxiosInstance } from 'axios';

export async function fetchChat(
  http: AxiosInstance,
  chatId: string,
  signal: AbortSignal,
): Promise<Chat> {
  return (await http.get<Chat>(`/chats/${chatId}`, { signal })).data;
}

/** The page is newest first. With `parentId`, it holds the replies of that thread. */
export async function fetchMessagePage(
  http: AxiosInstance,
  chatId: string,
  params: { parentId: string | null; cursor: string | undefined; limit: number },
  signal: AbortSignal,
): Promise<Page<Message>> {
  return (await http.get<Page<Message>>(`/chats/${chatId}/messages`, { params, signal })).data;
}

export async function fetchMessage(
  http: AxiosInstance,
  messageId: string,
  signal?: AbortSignal,
): Promise<Message> {
  return (await http.get<Message>(`/messages/${messageId}`, { signal })).data;
}

export async function deleteMessage(http: AxiosInstance, messageId: string): Promise<void> {
  await http.delete(`/messages/${messageId}`);
}

/** A null `emoji` removes the user's reaction. */
export async function saveReaction(
  http: AxiosInstance,
  messageId: string,
  emoji: string | null,
): Promise<Message> {
  const path = `/messages/${messageId}/reaction`;
  const request = emoji === null ? http.delete<Message>(path) : http.put<Message>(path, { emoji });
  return (await request).data;
}
