import type { CreateReportRequest, Page, PublicUser } from '@samesky/contract';
import type { AxiosInstance } from 'axios';

export async function sendReport(http: AxiosInstance, request: CreateReportRequest): Promise<void> {
  await http.post('/reports', request);
}

export async function setUserBlocked(
  http: AxiosInstance,
  userId: string,
  isBlocked: boolean,
): Promise<void> {
  await http.request({ method: isBlocked ? 'PUT' : 'DELETE', url: `/blocks/${userId}` });
}

export async function fetchBlockedUsers(
  http: AxiosInstance,
  cursor?: string,
): Promise<Page<PublicUser>> {
  return (await http.get<Page<PublicUser>>('/blocks', { params: { cursor } })).data;
}
