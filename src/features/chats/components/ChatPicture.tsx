import type { Chat } from '@samesky/contract';
import type { ReactElement } from 'react';

import { Avatar } from '../../../shared/components/Avatar';
import { ChatCover } from '../../../shared/components/Cover';

/** The partner's avatar for a DM, and the cover for a group. */
export function ChatPicture({ chat, size }: { chat: Chat; size?: number }): ReactElement {
  return chat.partner ? (
    <Avatar user={chat.partner} size={size} />
  ) : (
    <ChatCover chat={chat} size={size} />
  );
}
