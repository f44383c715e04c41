// Scaffold: the agreed exports of this feature. Replace each with a re-export of its implementation.
import type { Chat } from '@samesky/contract';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

/** Unread messages, posts and DM requests, for the tab badge. */
export function useUnreadTotal(): number {
  return 0;
}
/** Updates queryKeys.chat and invalidates chatList, discover, suggestions and profiles. */
export function useJoinChat(): UseMutationResult<
  Chat,
  Error,
  { chatId: string; inviteToken?: string }
> {
  return useMutation({});
}
export function ChatEditorScreen(): null {
  return null;
}
export function ChatScreen(): null {
  return null;
}
export function ChatSettingsScreen(): null {
  return null;
}
export function MembersScreen(): null {
  return null;
}
export function ChatsScreen(): null {
  return null;
}
export function useChatEvents(): void {}
