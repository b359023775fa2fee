import type { ApiClient } from './client';
import type { Schemas } from './types';

/** Short, since sign-out waits for the request and proceeds whatever its result. */
const REVOCATION_TIMEOUT_MS = 3000;

/** `language` is the language of the e-mail. */
export async function requestSignInCode(
  client: ApiClient,
  email: string,
  language: string,
): Promise<void> {
  await client.post('/auth/code', { email }, { headers: { 'Accept-Language': language } });
}

/** Resolves with the session token. */
export async function verifySignInCode(
  client: ApiClient,
  email: string,
  code: string,
): Promise<string> {
  return (await client.post<Schemas['SessionToken']>('/auth/verify', { email, code })).data.token;
}

export async function revokeSession(client: ApiClient): Promise<void> {
  await client.post('/auth/sign-out', undefined, { timeout: REVOCATION_TIMEOUT_MS });
}
