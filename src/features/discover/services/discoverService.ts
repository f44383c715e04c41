import type {
  Coordinates,
  DiscoverChannel,
  DiscoverQuery,
  DiscoverResults,
  Page,
} from '@samesky/contract';
import type { AxiosInstance } from 'axios';

export async function fetchDiscoverResults(
  http: AxiosInstance,
  params: DiscoverQuery,
): Promise<DiscoverResults> {
  return (await http.get<DiscoverResults>('/discover', { params })).data;
}

export async function fetchPublicChannels(
  http: AxiosInstance,
  params: Partial<Coordinates> & { cursor?: string },
): Promise<Page<DiscoverChannel>> {
  return (await http.get<Page<DiscoverChannel>>('/discover/channels', { params })).data;
}
