import type { Channel, Chat, InvitePreview, InviteTokenResponse } from '@samesky/contract';
import type { QueryKey } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { queryKeys } from '../../../shared/api/queryKeys';

export type InviteTarget = Pick<InvitePreview, 'kind' | 'id'>;

export function getTargetQueryKey({ kind, id }: InviteTarget): QueryKey {
  return kind === 'chat' ? queryKeys.chat(id) : queryKeys.channel(id);
}

export async function fetchInvitePreview(
  http: AxiosInstance,
  inviteToken: string,
): Promise<InvitePreview> {
  return (await http.get<InvitePreview>(`/invites/${encodeURIComponent(inviteToken)}`)).data;
}

export async function acceptInvite(
  http: AxiosInstance,
  { kind, id }: InviteTarget,
  inviteToken: string,
): Promise<Chat | Channel> {
  const path = kind === 'chat' ? `/chats/${id}/join` : `/channels/${id}/follow`;
  return (await http.post<Chat | Channel>(path, { inviteToken })).data;
}

export async function regenerateInviteToken(
  http: AxiosInstance,
  { kind, id }: InviteTarget,
): Promise<string> {
  const path = kind === 'chat' ? `/chats/${id}/invite-token` : `/channels/${id}/invite-token`;
  return (await http.post<InviteTokenResponse>(path)).data.inviteToken;
}
