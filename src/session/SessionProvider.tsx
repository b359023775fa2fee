import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';

import { createQueryClient } from '@/api/queryClient';
import { fetchCurrentUser } from '@/api/users';
import { OverlayContext } from '@/feedback/overlayStore';
import { useServices } from '@/services';
import { useRequiredContext } from '@/utils/useRequiredContext';

import { AccountProvider } from './AccountProvider';
import { ApiClientContext, SignInContext } from './contexts';
import { createSessionClient } from './createSessionClient';
import { clearSession, loadStoredSession, saveSession, type StoredSession } from './sessionStorage';

/** Renders nothing until the stored session is read, and remounts `children` with each account. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const overlayStore = useRequiredContext(OverlayContext, 'AppProviders');
  const [session, setSession] = useState<StoredSession | null>();
  const activeTokenRef = useRef<string>(undefined);
  const [anonymousClient] = useState(() => createSessionClient(services, null));
  const [anonymousQueryClient] = useState(createQueryClient);

  const activateSession = useCallback((nextSession: StoredSession | null) => {
    activeTokenRef.current = nextSession?.token;
    setSession(nextSession);
  }, []);

  useEffect(() => {
    loadStoredSession(services).then(activateSession, (error: unknown) => {
      // The token stays in the keychain, so the next launch can read it.
      services.crashReporter.reportError(error);
      activateSession(null);
    });
  }, [services, activateSession]);

  const signIn = useCallback(
    async (token: string) => {
      const user = await fetchCurrentUser(createSessionClient(services, token));
      await saveSession(services, { token, user });
      activateSession({ token, user });
    },
    [services, activateSession],
  );

  const isActiveToken = useCallback((token: string) => token === activeTokenRef.current, []);

  const endSession = useCallback(
    async (token: string) => {
      // A late 401 for the previous account's token must not end the current session.
      if (!isActiveToken(token)) return;
      overlayStore.clearPersistentOverlays();
      activateSession(null);
      await clearSession(services);
    },
    [services, overlayStore, activateSession, isActiveToken],
  );

  if (session === undefined) return null;
  if (session) {
    return (
      <AccountProvider
        key={session.token}
        storedSession={session}
        isActiveToken={isActiveToken}
        endSession={endSession}
      >
        {children}
      </AccountProvider>
    );
  }
  return (
    <SignInContext value={signIn}>
      <ApiClientContext value={anonymousClient}>
        <QueryClientProvider client={anonymousQueryClient}>{children}</QueryClientProvider>
      </ApiClientContext>
    </SignInContext>
  );
}
