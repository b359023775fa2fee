import { randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';
import { create, type AxiosInstance } from 'axios';

import type { Schemas } from '@/api/types';

import town from '../../dev/map/town.json';
import { stack } from './stack';

/** The seeded logins. Tests share them, so a test that changes data creates its own account. */
export const RANGER_EMAIL = 'maya@example.org';
export const MODERATOR_EMAIL = 'lena@example.org';

export interface Account {
  email: string;
  token: string;
  /** The profile at the time of sign-in. */
  user: Schemas['Profile'];
  /** Calls the API as this account, and rejects on an error status. */
  api: AxiosInstance;
}

export interface AccountOptions {
  displayName?: string;
  hasHomeArea?: boolean;
}

export function createApi(token?: string): AxiosInstance {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const api = create({ baseURL: stack.apiUrl, headers, proxy: false });
  api.interceptors.response.use(undefined, (error) => {
    const { config, response } = error;
    error.message += `: ${config.method} ${config.url} ${JSON.stringify(response?.data)}`;
    throw error;
  });
  return api;
}

export function createEmail(): string {
  return `ranger-${randomUUID().slice(0, 8)}@example.org`;
}

/** Resolves with the code in the newest mail to `email`. */
export async function readSignInCode(email: string): Promise<string> {
  let code = '';
  await expect(async () => {
    const response = await fetch(`${stack.inboxUrl}/messages?to=${encodeURIComponent(email)}`);
    const [newestMessage]: { text: string }[] = await response.json();
    code = newestMessage?.text.match(/\b\d{6}\b/)?.[0] ?? '';
    expect(code, `sign-in code for ${email}`).not.toBe('');
  }).toPass({ timeout: 10_000 });
  return code;
}

async function requestToken(email: string): Promise<string> {
  const api = createApi();
  await api.post('/auth/code', { email });
  const code = await readSignInCode(email);
  return (await api.post('/auth/verify', { email, code })).data.token;
}

async function loadAccount(email: string, token: string): Promise<Account> {
  const api = createApi(token);
  return { email, token, api, user: (await api.get('/me')).data };
}

/** Registers a new user who has finished onboarding and lives in the seeded town. */
export async function createAccount(options: AccountOptions = {}): Promise<Account> {
  const { displayName = 'Robin Ash', hasHomeArea = true } = options;
  const email = createEmail();
  const token = await requestToken(email);
  const api = createApi(token);
  await api.patch('/me', { displayName });
  if (hasHomeArea) {
    const [city] = (await api.post('/areas/cities', town.centre)).data.items;
    await api.put('/me/home-area', { ...town.centre, cityId: city.id });
  }
  return loadAccount(email, token);
}

/** Signs in an existing user. The token is cached, since an address gets five codes an hour. */
export async function signInAccount(email: string): Promise<Account> {
  const tokenPath = path.join(stack.dataDirectory, 'tokens', email);
  try {
    return await loadAccount(email, await readFile(tokenPath, 'utf8'));
  } catch {
    const token = await requestToken(email);
    await mkdir(path.dirname(tokenPath), { recursive: true });
    await writeFile(tokenPath, token);
    return loadAccount(email, token);
  }
}
