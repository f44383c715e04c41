import { createContext, useContext } from 'react';

import type { ListedMessage } from '../store/outboxEntry';

/** What the rows of one conversation share. It holds nothing that changes with each message. */
export interface ConversationContextValue {
  chatId: string;
  /** The user who is marked "Author" in a post discussion. */
  postAuthorId: string | undefined;
  /** False between two people, where names and avatars add nothing. */
  showsSenders: boolean;
  canReact: boolean;
  openActions(message: ListedMessage): void;
  openImage(url: string): void;
  openThread(messageId: string): void;
}

export const ConversationContext = createContext<ConversationContextValue | null>(null);

export function useConversation(): ConversationContextValue {
  const conversation = useContext(ConversationContext);
  if (!conversation) throw new Error('useConversation requires a ConversationProvider');
  return conversation;
}
