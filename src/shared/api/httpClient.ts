import { REQUEST_TIMEOUT_MS } from '@samesky/contract';
import axios, { isAxiosError, isCancel, type AxiosInstance } from 'axios';

import { convertAxiosError } from './apiError';

/** A request that fails for any reason but cancellation rejects with an `ApiError`. */
export function createHttpClient(
  serverUrl: string,
  getToken: () => string | undefined,
): AxiosInstance {
  const http = axios.create({
    baseURL: `${serverUrl}/api`,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  http.interceptors.request.use(request => {
    const token = getToken();
    if (token) request.headers.setAuthorization(`Bearer ${token}`);
    return request;
  });
  http.interceptors.response.use(null, (error: unknown) => {
    throw !isCancel(error) && isAxiosError(error) ? convertAxiosError(error) : error;
  });
  return http;
}
