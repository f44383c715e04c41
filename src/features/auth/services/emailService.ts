import type { SessionResponse, VerifyCodeRequest } from '@samesky/contract';
import type { AxiosInstance } from 'axios';

export async function requestEmailCode(http: AxiosInstance, email: string): Promise<void> {
  await http.post('/email/code', { email });
}

export async function verifyEmailCode(
  http: AxiosInstance,
  request: VerifyCodeRequest,
): Promise<SessionResponse> {
  return (await http.post<SessionResponse>('/email/verify', request)).data;
}
