import type { ChannelListItem, ChatListItem } from '@samesky/contract';
import { orderBy } from 'es-toolkit/array';
import { deburr } from 'es-toolkit/string';

/** A row of the Chats tab. */
export type Conversation = ChatListItem | ChannelListItem;

export const CONVERSATION_FILTERS = ['all', 'groups', 'channels', 'direct'] as const;
export type ConversationFilter = (typeof CONVERSATION_FILTERS)[number];

export function isChannel(conversation: Conversation): conversation is ChannelListItem {
  return 'ownerId' in conversation;
}

/** Joining counts as activity, so that a quiet chat is not buried the moment it is joined. */
export function getActivityTime(conversation: Conversation): string {
  if (isChannel(conversation)) return conversation.lastActivityAt;
  const { lastMessage, joinedAt } = conversation;
  return lastMessage && lastMessage.createdAt > joinedAt ? lastMessage.createdAt : joinedAt;
}

function getCategory(conversation: Conversation): ConversationFilter {
  if (isChannel(conversation)) return 'channels';
  return conversation.kind === 'dm' ? 'direct' : 'groups';
}

function foldText(text: string): string {
  return deburr(text).toLowerCase().replace(/[\s@]/g, '');
}

/** The conversations that match `filter` and whose name contains `query`, most recent first. */
export function selectConversations(
  conversations: Conversation[],
  filter: ConversationFilter,
  query: string,
): Conversation[] {
  const foldedQuery = foldText(query);
  const matches = conversations
    .filter(conversation => filter === 'all' || getCategory(conversation) === filter)
    .filter(({ name }) => foldedQuery === '' || foldText(name).includes(foldedQuery));
  return orderBy(matches, [getActivityTime], ['desc']);
}
