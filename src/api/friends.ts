import type { ApiClient } from './client';

export async function addFriend(client: ApiClient, inviteCode: string): Promise<void> {
  await client.post('/friends', { inviteCode });
}
