import {
  PAGE_MAX_SIZE,
  type Channel,
  type ChannelListItem,
  type CreateChannelRequest,
  type Page,
  type UpdateChannelRequest,
} from '@samesky/contract';
import type { AxiosInstance } from 'axios';

export async function fetchChannel(http: AxiosInstance, channelId: string): Promise<Channel> {
  return (await http.get<Channel>(`/channels/${channelId}`)).data;
}

/** Fetches every page, because the Chats tab merges channels with chats and totals their badges. */
export async function fetchChannelList(http: AxiosInstance): Promise<ChannelListItem[]> {
  const channels: ChannelListItem[] = [];
  let cursor: string | null = null;
  do {
    const params: object = { cursor, limit: PAGE_MAX_SIZE };
    const { data: page } = await http.get<Page<ChannelListItem>>('/channels', { params });
    channels.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return channels;
}

export async function createChannel(
  http: AxiosInstance,
  request: CreateChannelRequest,
): Promise<Channel> {
  return (await http.post<Channel>('/channels', request)).data;
}

export async function updateChannel(
  http: AxiosInstance,
  channelId: string,
  request: UpdateChannelRequest,
): Promise<Channel> {
  return (await http.patch<Channel>(`/channels/${channelId}`, request)).data;
}

export async function deleteChannel(http: AxiosInstance, channelId: string): Promise<void> {
  await http.delete(`/channels/${channelId}`);
}
