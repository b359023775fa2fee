import type { ApiClient } from '@/api/client';
import { ApiClientContext, type Session, SessionContext } from '@/session/contexts';
import { useRequiredContext } from '@/utils/useRequiredContext';

/** Only for screens that require sign-in. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'AccountProvider');
}

export function useApiClient(): ApiClient {
  return useRequiredContext(ApiClientContext, 'SessionProvider');
}
