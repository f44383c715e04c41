import type { Profile, Relationship, UpdateUserRequest, User } from '@samesky/contract';
import type { AxiosInstance } from 'axios';

export async function fetchOwnProfile(http: AxiosInstance): Promise<Profile> {
  return (await http.get<Profile>('/me/profile')).data;
}

export async function fetchSharedProfile(http: AxiosInstance, username: string): Promise<Profile> {
  return (await http.get<Profile>(`/profiles/${encodeURIComponent(username)}`)).data;
}

export async function fetchRelationship(
  http: AxiosInstance,
  userId: string,
): Promise<Relationship> {
  return (await http.get<Relationship>(`/users/${userId}/relationship`)).data;
}

export async function updateUser(http: AxiosInstance, changes: UpdateUserRequest): Promise<User> {
  return (await http.patch<User>('/me', changes)).data;
}

export async function deleteAccount(http: AxiosInstance): Promise<void> {
  await http.delete('/me');
}
