export const APP_SCHEME = 'samesky';

/** Each path opens under both `PUBLIC_URL` and `samesky:/`. */
export const linkPaths = {
  invite: (inviteToken: string): string => `/invite/${inviteToken}`,
  profile: (username: string): string => `/u/${username}`,
  chat: (chatId: string): string => `/chat/${chatId}`,
  thread: (chatId: string, messageId: string): string => `/chat/${chatId}/thread/${messageId}`,
  channel: (channelId: string): string => `/channel/${channelId}`,
  post: (postId: string): string => `/post/${postId}`,
  dmRequests: (): string => '/requests',
};
