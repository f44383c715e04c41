import type {
  CreateAccountRequest,
  SessionResponse,
  User,
  UsernameAvailability,
} from '@samesky/contract';
import type { AxiosInstance } from 'axios';

export async function fetchUsernameAvailability(
  http: AxiosInstance,
  username: string,
): Promise<UsernameAvailability> {
  return (await http.get<UsernameAvailability>(`/usernames/${username}/available`)).data;
}

export async function createAccount(
  http: AxiosInstance,
  request: CreateAccountRequest,
): Promise<SessionResponse> {
  return (await http.post<SessionResponse>('/accounts', request)).data;
}

export async function fetchCurrentUser(http: AxiosInstance): Promise<User> {
  return (await http.get<User>('/me')).data;
}
