import type { Channel, Follower, Page } from '@samesky/contract';
import type { AxiosInstance } from 'axios';

export async function followChannel(
  http: AxiosInstance,
  channelId: string,
  inviteToken?: string,
): Promise<Channel> {
  return (await http.post<Channel>(`/channels/${channelId}/follow`, { inviteToken })).data;
}

export async function unfollowChannel(http: AxiosInstance, channelId: string): Promise<void> {
  await http.delete(`/channels/${channelId}/follow`);
}

export async function setChannelMuted(
  http: AxiosInstance,
  channelId: string,
  isMuted: boolean,
): Promise<Channel> {
  const method = isMuted ? 'PUT' : 'DELETE';
  return (await http.request<Channel>({ method, url: `/channels/${channelId}/mute` })).data;
}

export async function markChannelRead(
  http: AxiosInstance,
  channelId: string,
  sequence: number,
): Promise<void> {
  await http.post(`/channels/${channelId}/read`, { sequence });
}

export async function fetchFollowers(
  http: AxiosInstance,
  channelId: string,
  cursor?: string,
): Promise<Page<Follower>> {
  return (
    await http.get<Page<Follower>>(`/channels/${channelId}/followers`, { params: { cursor } })
  ).data;
}

export async function removeFollower(
  http: AxiosInstance,
  channelId: string,
  userId: string,
  shouldBan: boolean,
): Promise<void> {
  await http.delete(`/channels/${channelId}/followers/${userId}`, { params: { ban: shouldBan } });
}
