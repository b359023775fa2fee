import type { ApiClient } from './client';
import type { paths } from './schema';

export type CurrentUser = paths['/me']['get']['responses'][200]['content']['application/json'];

export async function fetchCurrentUser(client: ApiClient): Promise<CurrentUser> {
  return (await client.get<CurrentUser>('/me')).data;
}

export async function updateDisplayName(
  client: ApiClient,
  displayName: string,
): Promise<CurrentUser> {
  return (await client.patch<CurrentUser>('/me', { displayName })).data;
}
