import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { OutboxEntry } from '../store/outboxEntry';
import { useMessaging } from './useMessaging';

export function useOutboxEntries(chatId: string, parentId: string | null): OutboxEntry[] {
  return useStore(
    useMessaging().outbox,
    useShallow(({ entries }) =>
      entries.filter(entry => entry.chatId === chatId && entry.parentId === parentId),
    ),
  );
}
