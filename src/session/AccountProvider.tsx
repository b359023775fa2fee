import { useQuery } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { revokeSession } from '@/api/auth';
import { createPersistOptions, createQueryClient } from '@/api/queryClient';
import { fetchCurrentUser } from '@/api/users';
import { useServices } from '@/services';

import { ApiClientContext, CURRENT_USER_QUERY_KEY, type Session, SessionContext } from './contexts';
import { createSessionClient } from './createSessionClient';
import { saveCachedUser, type StoredSession } from './sessionStorage';

interface AccountProviderProps {
  storedSession: StoredSession;
  isActiveToken: (token: string) => boolean;
  endSession: (token: string) => Promise<void>;
  children: ReactNode;
}

/** Provides the API client, query cache and profile of one signed-in account. */
export function AccountProvider({
  storedSession,
  isActiveToken,
  endSession,
  children,
}: AccountProviderProps) {
  const services = useServices();
  const { token } = storedSession;
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(services, storedSession.user.id, () => isActiveToken(token)),
  );
  const [client] = useState(() =>
    createSessionClient(services, token, () => void endSession(token)),
  );

  const { data: user } = useQuery(
    {
      queryKey: CURRENT_USER_QUERY_KEY,
      queryFn: () => fetchCurrentUser(client),
      initialData: storedSession.user,
      initialDataUpdatedAt: 0,
    },
    queryClient,
  );

  useEffect(() => {
    saveCachedUser(services, user).catch(services.crashReporter.reportError);
  }, [services, user]);

  const session = useMemo<Session>(
    () => ({
      token,
      user,
      signOut: async () => {
        await Promise.allSettled([revokeSession(client)]);
        await endSession(token);
      },
    }),
    [client, endSession, token, user],
  );

  return (
    <SessionContext value={session}>
      <ApiClientContext value={client}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          {children}
        </PersistQueryClientProvider>
      </ApiClientContext>
    </SessionContext>
  );
}
