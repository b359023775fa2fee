import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Friend = Schemas['Friend'];
export type Boost = Schemas['Boost'];

export async function fetchFriends(
  client: ApiClient,
  cursor: string | undefined,
): Promise<Schemas['Page_Friend_']> {
  return (await client.get<Schemas['Page_Friend_']>('/friends', { params: { cursor } })).data;
}

export async function fetchBoost(client: ApiClient): Promise<Boost> {
  return (await client.get<Boost>('/me/boost')).data;
}

export async function addFriend(client: ApiClient, inviteCode: string): Promise<Friend> {
  return (await client.post<Friend>('/friends', { inviteCode })).data;
}

export async function removeFriend(client: ApiClient, friendId: string): Promise<void> {
  await client.delete(`/friends/${friendId}`);
}
