import { REACTION_EMOJIS, type Message, type ReactionEvent } from '@samesky/contract';

import { toPublicUser } from '../accounts/accounts.responses';
import { toUploadedImage } from '../images/images.responses';
import type { MessageView } from './messages.repository';

export function toReactionCounts(countsByEmoji: Record<string, number>): ReactionEvent['counts'] {
  return REACTION_EMOJIS.map(emoji => ({ emoji, count: countsByEmoji[emoji] ?? 0 })).filter(
    ({ count }) => count > 0,
  );
}

export function toMessage(message: MessageView): Message {
  const image = message.image && toUploadedImage(message.image);
  return {
    id: message.id,
    chatId: message.chatId,
    sequence: message.sequence,
    clientMessageId: message.clientMessageId,
    senderId: message.senderId,
    sender: message.sender && toPublicUser(message.sender),
    text: message.text,
    imageUrl: image?.url ?? null,
    image,
    parentId: message.parentId,
    replyCount: message.replyCount,
    threadVersion: message.threadVersion,
    reactions: toReactionCounts(message.reactionCounts).map(reaction => ({
      ...reaction,
      isOwn: reaction.emoji === message.ownEmoji,
    })),
    reactionVersion: message.reactionVersion,
    status: message.deletedAt ? 'deleted' : 'sent',
    createdAt: message.createdAt.toISOString(),
  };
}
