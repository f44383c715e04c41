import {
  REACTION_EMOJIS,
  type Message,
  type Reaction,
  type ReactionEvent,
  type ThreadCountEvent,
} from '@samesky/contract';

// Each update is idempotent and ignores older versions, so events can repeat or arrive late.

export function applyDeletion(message: Message): Message {
  return { ...message, status: 'deleted', text: null, image: null, imageUrl: null, reactions: [] };
}

export function applyThreadCount(
  message: Message,
  { replyCount, threadVersion }: ThreadCountEvent,
): Message {
  return threadVersion > message.threadVersion
    ? { ...message, replyCount, threadVersion }
    : message;
}

export function getOwnEmoji(reactions: Reaction[]): string | null {
  return reactions.find(reaction => reaction.isOwn)?.emoji ?? null;
}

function markOwnEmoji(counts: ReactionEvent['counts'], ownEmoji: string | null): Reaction[] {
  return counts.map(({ emoji, count }) => ({ emoji, count, isOwn: emoji === ownEmoji }));
}

export function applyReactionEvent(
  message: Message,
  event: ReactionEvent,
  currentUserId: string,
): Message {
  const { counts, reactionVersion } = event;
  if (message.status === 'deleted' || reactionVersion <= message.reactionVersion) return message;
  const ownEmoji = event.userId === currentUserId ? event.emoji : getOwnEmoji(message.reactions);
  return { ...message, reactions: markOwnEmoji(counts, ownEmoji), reactionVersion };
}

/** `response` answers the user's own change, so it decides `isOwn` even if its counts are older. */
export function applyReactionResponse(message: Message, response: Message): Message {
  if (message.status === 'deleted') return message;
  const { reactions, reactionVersion } =
    response.reactionVersion > message.reactionVersion ? response : message;
  const ownEmoji = getOwnEmoji(response.reactions);
  return { ...message, reactions: markOwnEmoji(reactions, ownEmoji), reactionVersion };
}

/** The reactions as they will be once the server has stored `ownEmoji`. */
export function predictReactions(reactions: Reaction[], ownEmoji: string | null): Reaction[] {
  return REACTION_EMOJIS.map(emoji => {
    const current = reactions.find(reaction => reaction.emoji === emoji);
    const otherUserCount = current ? current.count - Number(current.isOwn) : 0;
    const isOwn = emoji === ownEmoji;
    return { emoji, count: otherUserCount + Number(isOwn), isOwn };
  }).filter(reaction => reaction.count > 0);
}
