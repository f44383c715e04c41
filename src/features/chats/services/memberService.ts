import type { MemberQuery, Membership, Page, Role } from '@samesky/contract';
import type { AxiosInstance } from 'axios';

export async function fetchMembers(
  http: AxiosInstance,
  chatId: string,
  params: Partial<MemberQuery>,
): Promise<Page<Membership>> {
  return (await http.get<Page<Membership>>(`/chats/${chatId}/members`, { params })).data;
}

export async function changeRole(
  http: AxiosInstance,
  chatId: string,
  userId: string,
  role: Role,
): Promise<void> {
  await http.patch(`/chats/${chatId}/members/${userId}`, { role });
}

/** With the user's own id, this leaves the chat. */
export async function removeMember(
  http: AxiosInstance,
  chatId: string,
  userId: string,
  params?: { ban: boolean },
): Promise<void> {
  await http.delete(`/chats/${chatId}/members/${userId}`, { params });
}
