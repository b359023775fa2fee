import { createContext } from 'react';

import type { ApiClient } from '@/api/client';
import type { CurrentUser } from '@/api/users';

export interface Session {
  token: string;
  user: CurrentUser;
  /** Revokes the token if the server can be reached, and forgets it in any case. */
  signOut: () => Promise<void>;
}

export const CURRENT_USER_QUERY_KEY = ['currentUser'] as const;

/** Null while signed out. */
export const SessionContext = createContext<Session | null>(null);
/** Starts a session with a token from `POST /auth/verify`. */
export const SignInContext = createContext<((token: string) => Promise<void>) | null>(null);
export const ApiClientContext = createContext<ApiClient | null>(null);
