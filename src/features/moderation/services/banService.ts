import type { Page, PublicUser } from '@samesky/contract';
import type { AxiosInstance } from 'axios';

/** The chat or channel from which users are banned. */
export interface BanScope {
  kind: 'chat' | 'channel';
  id: string;
}

function getBansPath({ kind, id }: BanScope): string {
  return kind === 'chat' ? `/chats/${id}/bans` : `/channels/${id}/bans`;
}

export async function fetchBannedUsers(
  http: AxiosInstance,
  scope: BanScope,
  cursor?: string,
): Promise<Page<PublicUser>> {
  return (await http.get<Page<PublicUser>>(getBansPath(scope), { params: { cursor } })).data;
}

export async function liftBan(http: AxiosInstance, scope: BanScope, userId: string): Promise<void> {
  await http.delete(`${getBansPath(scope)}/${userId}`);
}
