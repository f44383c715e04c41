import { PAGE_MAX_SIZE, type DmRequest, type Page } from '@samesky/contract';
import type { AxiosInstance } from 'axios';

export async function fetchDmRequests(
  http: AxiosInstance,
  cursor?: string,
): Promise<Page<DmRequest>> {
  const params = { cursor, limit: PAGE_MAX_SIZE };
  return (await http.get<Page<DmRequest>>('/dm-requests', { params })).data;
}

export async function sendDmRequest(http: AxiosInstance, toId: string): Promise<DmRequest> {
  return (await http.post<DmRequest>('/dm-requests', { toId })).data;
}

/** Resolves to the DM's chat id. */
export async function acceptDmRequest(http: AxiosInstance, requestId: string): Promise<string> {
  return (await http.post<{ chatId: string }>(`/dm-requests/${requestId}/accept`)).data.chatId;
}

export async function declineDmRequest(http: AxiosInstance, requestId: string): Promise<void> {
  await http.post(`/dm-requests/${requestId}/decline`);
}
