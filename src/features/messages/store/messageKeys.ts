/** Each key is a prefix of the more specific ones. */
export const messageKeys = {
  allHistories: () => ['messageHistory'] as const,
  chatHistories: (chatId: string) => ['messageHistory', chatId] as const,
  history: (chatId: string, parentId: string | null) =>
    ['messageHistory', chatId, parentId] as const,
  allThreadRoots: () => ['threadRoot'] as const,
  chatThreadRoots: (chatId: string) => ['threadRoot', chatId] as const,
  threadRoot: (chatId: string, messageId: string) => ['threadRoot', chatId, messageId] as const,
};
