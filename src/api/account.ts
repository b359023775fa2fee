import type { ApiClient } from './client';

const ACCOUNT_REQUEST_TIMEOUT_MS = 60_000;

/** The app passes the document on without reading it, so it has no type. */
export async function fetchAccountExport(client: ApiClient): Promise<unknown> {
  return (await client.get<unknown>('/me/export', { timeout: ACCOUNT_REQUEST_TIMEOUT_MS })).data;
}

export async function deleteAccount(client: ApiClient): Promise<void> {
  await client.delete('/me', { timeout: ACCOUNT_REQUEST_TIMEOUT_MS });
}
