// Scaffold: the agreed exports of this feature. Replace each with a re-export of its implementation.
import type { Chat } from '@samesky/contract';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ReactNode } from 'react';

/** Owns the outbox, and applies message events to the cache. */
export function MessagingProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
/** GET /chats/:id under queryKeys.chat, cached offline; refetched on chat.updated, chat.joined and chat.closed. */
export function useChat(chatId: string): UseQueryResult<Chat> {
  return useQuery({ queryKey: ['chat', chatId], queryFn: skipToken });
}
/**
 * The list and composer of any chat kind; fills the Screen below its header and handles the keyboard.
 * It subscribes when needed, marks messages read, and shows the read-only bar to subscribers.
 * `guestBar` replaces the composer while `chat.role` is null. The screen around it handles `chat.closed`.
 */
export function ConversationView(_props: {
  chat: Chat;
  placeholder?: string;
  guestBar?: ReactNode;
  emptyState?: ReactNode;
}): null {
  return null;
}
/** Text with tappable http and https links. */
export function LinkedText(_props: { text: string; numberOfLines?: number }): null {
  return null;
}
/** A full-screen viewer with zoom, open while mounted. `url` is an image URL from the API. */
export function ImageViewer(_props: { url: string; onClose(): void }): null {
  return null;
}
export function ThreadScreen(): null {
  return null;
}
