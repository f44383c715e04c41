/**
 * The keys that more than one feature reads or invalidates. A feature extends one of them for its
 * own queries, such as `[...queryKeys.discover(), query]`.
 */
export const queryKeys = {
  serverInfo: () => ['serverInfo'] as const,
  currentUser: () => ['currentUser'] as const,
  chatList: () => ['chatList'] as const,
  chat: (chatId: string) => ['chat', chatId] as const,
  channelList: () => ['channelList'] as const,
  channel: (channelId: string) => ['channel', channelId] as const,
  bans: (chatOrChannelId: string) => ['bans', chatOrChannelId] as const,
  discover: () => ['discover'] as const,
  suggestions: () => ['suggestions'] as const,
  profiles: () => ['profiles'] as const,
  dmRequests: () => ['dmRequests'] as const,
};
