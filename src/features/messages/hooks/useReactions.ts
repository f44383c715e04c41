import type { Message, Reaction } from '@samesky/contract';
import { useMutation, useMutationState } from '@tanstack/react-query';

import { useAdapters } from '../../../platform/AdaptersContext';
import { useHttp } from '../../../shared/session/AccountContext';
import { saveReaction } from '../services/messageService';
import { applyReactionResponse, getOwnEmoji, predictReactions } from '../store/messageUpdates';
import { useMessaging } from './useMessaging';

interface ReactionChange {
  messageId: string;
  emoji: string | null;
}

interface MessageReactions {
  /** Includes the user's change while it is being saved. */
  reactions: Reaction[];
  /** Sets the user's reaction, or removes it if it already is `emoji`. */
  toggleReaction(emoji: string): void;
}

export function useReactions(message: Message): MessageReactions {
  const http = useHttp();
  const { haptics } = useAdapters();
  const { cache } = useMessaging();
  const mutationKey = ['reaction', message.id];

  const { mutate: changeReaction } = useMutation({
    mutationKey,
    // Changes to one message run in sequence, so that the last tap wins.
    scope: { id: `reaction:${message.id}` },
    mutationFn: ({ messageId, emoji }: ReactionChange) => saveReaction(http, messageId, emoji),
    onSuccess: response =>
      cache.changeMessage(response.chatId, response.id, cached =>
        applyReactionResponse(cached, response),
      ),
  });
  const pendingChange = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: mutation => mutation.state.variables as ReactionChange,
  }).at(-1);

  // A recycled row can still hold the pending change of the message that it showed before.
  const reactions =
    pendingChange?.messageId === message.id
      ? predictReactions(message.reactions, pendingChange.emoji)
      : message.reactions;

  function toggleReaction(emoji: string): void {
    haptics.playEffect('selection');
    changeReaction({
      messageId: message.id,
      emoji: emoji === getOwnEmoji(reactions) ? null : emoji,
    });
  }

  return { reactions, toggleReaction };
}
