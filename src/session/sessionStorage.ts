import type { CurrentUser } from '@/api/users';
import type { Services } from '@/services';
import { readStoredJson } from '@/utils/readStoredJson';

export interface StoredSession {
  token: string;
  user: CurrentUser;
}

type SessionServices = Pick<Services, 'storage' | 'tokenStore'>;

const USER_KEY = 'currentUser';
export const QUERY_CACHE_KEY = 'queryCache';

/** Reads the token and the cached profile. Rejects when the keychain is unreadable. */
export async function loadStoredSession(services: SessionServices): Promise<StoredSession | null> {
  const token = await services.tokenStore.getToken();
  const user = (await readStoredJson(services.storage, USER_KEY)) as CurrentUser | undefined;
  return token && user ? { token, user } : null;
}

export async function saveCachedUser(services: SessionServices, user: CurrentUser): Promise<void> {
  await services.storage.setItem(USER_KEY, JSON.stringify(user));
}

export async function saveSession(
  services: SessionServices,
  session: StoredSession,
): Promise<void> {
  // Cleared first, so that an interruption cannot pair one account's token with another's profile.
  await services.tokenStore.clearToken();
  await saveCachedUser(services, session.user);
  await services.tokenStore.setToken(session.token);
}

export async function clearSession(services: SessionServices): Promise<void> {
  await services.tokenStore.clearToken();
  await services.storage.removeItem(USER_KEY);
  await services.storage.removeItem(QUERY_CACHE_KEY);
}
