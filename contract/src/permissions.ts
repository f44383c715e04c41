import { z } from 'zod';

export const chatKindSchema = z.enum(['group', 'dm', 'selfie', 'postDiscussion']);
export type ChatKind = z.infer<typeof chatKindSchema>;

export const chatTypeSchema = z.enum(['regular', 'interview']);
export type ChatType = z.infer<typeof chatTypeSchema>;

export const roleSchema = z.enum(['admin', 'publisher', 'subscriber']);
export type Role = z.infer<typeof roleSchema>;

/**
 * A user's relation to a chat that they can read. `role` is null for a non-member. In a post
 * discussion, the channel's owner has the role `admin` and its followers the role `publisher`.
 */
export interface ChatParticipation {
  kind: ChatKind;
  type: ChatType;
  role: Role | null;
}

export interface ChatPermissions {
  canPostMessage: boolean;
  canReplyInThread: boolean;
  canReact: boolean;
  canDeleteAnyMessage: boolean;
  /** Settings, roles, removal, the invite token and deletion. */
  canManageChat: boolean;
}

/** The only definition of the role rules. The app and the backend both call it. */
export function getChatPermissions({ kind, type, role }: ChatParticipation): ChatPermissions {
  const canPostMessage = role === 'admin' || role === 'publisher';
  return {
    canPostMessage,
    canReplyInThread: canPostMessage || (role === 'subscriber' && type === 'regular'),
    canReact: role !== null,
    canDeleteAnyMessage: role === 'admin',
    canManageChat: role === 'admin' && kind === 'group',
  };
}

export function getJoinRole(type: ChatType): Role {
  return type === 'interview' ? 'subscriber' : 'publisher';
}
