import type { ApiClient } from './client';
import type { paths } from './schema';

type Verification = paths['/auth/verify']['post']['responses'][200]['content']['application/json'];

export async function requestSignInCode(client: ApiClient, email: string): Promise<void> {
  await client.post('/auth/code', { email });
}

/** Resolves with the session token. */
export async function verifySignInCode(
  client: ApiClient,
  email: string,
  code: string,
): Promise<string> {
  return (await client.post<Verification>('/auth/verify', { email, code })).data.token;
}

export async function revokeSession(client: ApiClient): Promise<void> {
  await client.post('/auth/sign-out');
}
