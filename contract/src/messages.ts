import { z } from 'zod';

import {
  idSchema,
  omitBlankValue,
  pageQuerySchema,
  timestampSchema,
  type Acknowledge,
} from './common';
import type { ErrorBody } from './errors';
import { imageIdSchema, uploadedImageSchema } from './images';
import { CAPTION_MAX_LENGTH, MESSAGE_MAX_LENGTH } from './limits';
import { countCharacters, multilineTextSchema } from './text';
import { publicUserSchema } from './users';

export const REACTION_EMOJIS = ['👍', '❤️', '😍', '😂', '😮', '😢', '🔥'] as const;

/** `PUT /messages/:id/reaction`. A user has at most one reaction on a message. */
export const setReactionRequestSchema = z.object({ emoji: z.enum(REACTION_EMOJIS) });

export const reactionSchema = z.object({ emoji: z.string(), count: z.int(), isOwn: z.boolean() });
export type Reaction = z.infer<typeof reactionSchema>;

/** A stored message. The statuses `sending` and `failed` exist only in the app's outbox. */
export const messageSchema = z.object({
  id: idSchema,
  chatId: idSchema,
  /** Increases by one for each message of the chat, thread replies included. */
  sequence: z.int(),
  clientMessageId: idSchema,
  /** Null once the sender's account is deleted. */
  senderId: idSchema.nullable(),
  sender: publicUserSchema.nullable(),
  text: z.string().nullable(),
  imageUrl: z.string().nullable(),
  image: uploadedImageSchema.nullable(),
  parentId: idSchema.nullable(),
  replyCount: z.int(),
  /** Increases with each change of `replyCount`, so that a late or repeated event is ignored. */
  threadVersion: z.int(),
  /** In the order of `REACTION_EMOJIS`. */
  reactions: z.array(reactionSchema),
  /** Increases with each change of `reactions`. */
  reactionVersion: z.int(),
  /** A list holds a deleted message, without content or reactions, only while it has replies. */
  status: z.enum(['sent', 'deleted']),
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const messageQuerySchema = pageQuerySchema.extend({
  parentId: z.preprocess(omitBlankValue, idSchema.optional()),
});

export const sendMessagePayloadSchema = z
  .object({
    clientMessageId: idSchema,
    chatId: idSchema,
    text: multilineTextSchema.max(MESSAGE_MAX_LENGTH).nullish(),
    imageId: imageIdSchema.nullish(),
    parentId: idSchema.nullish(),
  })
  .refine(({ text, imageId }) => text || imageId, {
    path: ['text'],
    error: 'A message requires text or imageId',
  })
  .refine(({ text, imageId }) => !imageId || countCharacters(text ?? '') <= CAPTION_MAX_LENGTH, {
    path: ['text'],
    error: `With imageId, text must have at most ${CAPTION_MAX_LENGTH} characters`,
  });
export type SendMessagePayload = z.infer<typeof sendMessagePayloadSchema>;

export const readMessagePayloadSchema = z.object({ chatId: idSchema, messageId: idSchema });
export type ReadMessagePayload = z.infer<typeof readMessagePayloadSchema>;

export const chatSubscriptionSchema = z.object({ chatId: idSchema });
export type ChatSubscription = z.infer<typeof chatSubscriptionSchema>;

export type MessageStatusEvent =
  | { clientMessageId: string; status: 'sent'; messageId: string }
  | { clientMessageId: string; status: 'failed'; error: ErrorBody; retryAfterMs?: number };

export interface ThreadCountEvent {
  chatId: string;
  messageId: string;
  replyCount: number;
  threadVersion: number;
}

export interface ReactionEvent {
  chatId: string;
  messageId: string;
  parentId: string | null;
  /** The message's totals after the change. */
  counts: Omit<Reaction, 'isOwn'>[];
  reactionVersion: number;
  /** The user who reacted, and their reaction after the change. */
  userId: string;
  emoji: string | null;
}

export interface MessageClientEvents {
  'message.send': (payload: SendMessagePayload) => void;
  'message.read': (payload: ReadMessagePayload, acknowledge?: Acknowledge) => void;
  'chat.subscribe': (payload: ChatSubscription, acknowledge: Acknowledge) => void;
  'chat.unsubscribe': (payload: ChatSubscription, acknowledge?: Acknowledge) => void;
}

export interface MessageServerEvents {
  'message.status': (event: MessageStatusEvent) => void;
  /** `messages` is oldest first. */
  'message.new': (event: { chatId: string; messages: Message[] }) => void;
  'message.deleted': (event: {
    chatId: string;
    messageId: string;
    parentId: string | null;
  }) => void;
  'thread.count': (event: ThreadCountEvent) => void;
  'reaction.updated': (event: ReactionEvent) => void;
  /** Many messages changed at once, because an account was deleted. Clients refetch. */
  'history.changed': (event: { chatId: string }) => void;
  /** Sent to all devices of a user whose read cursor moved. */
  'chat.read': (event: { chatId: string; lastReadSequence: number }) => void;
}
