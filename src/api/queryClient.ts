import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import type { Services } from '@/services';
import { QUERY_CACHE_KEY } from '@/session/sessionStorage';

import { isRefusal } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps the query's data across launches, for use offline. */
    queryMeta: { isPersisted?: boolean };
  }
}

const RETRY_DELAY_MS = 500;
/** Never 0: a pending mutation whose screen has closed restarts a timer of this length. */
const MUTATION_GC_TIME_MS = 1000;
const PERSISTED_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A collected query also leaves the persisted cache. A query with many distinct keys, such
        // as one per map viewport, sets its own `gcTime`.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount === 0 && !isRefusal(error),
        retryDelay: RETRY_DELAY_MS,
      },
      // An offline mutation fails with a message instead of running at some later time.
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
}

function shouldPersistQuery({ meta, state }: Query): boolean {
  return (
    meta?.isPersisted === true &&
    state.data !== undefined &&
    state.dataUpdatedAt > Date.now() - PERSISTED_MAX_AGE_MS &&
    !isRefusal(state.error)
  );
}

export function createPersistOptions(
  { storage, config }: Pick<Services, 'storage' | 'config'>,
  userId: string,
  isSessionActive: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  // Writes are throttled, so the last one can run after sign-out has removed the cache.
  const setItem = async (key: string, value: string) => {
    if (isSessionActive()) await storage.setItem(key, value);
  };
  return {
    persister: createAsyncStoragePersister({
      storage: { getItem: storage.getItem, removeItem: storage.removeItem, setItem },
      key: QUERY_CACHE_KEY,
    }),
    maxAge: PERSISTED_MAX_AGE_MS,
    buster: `${config.version}:${userId}`,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      // A restored mutation has no function to run. Game results have their own storage.
      shouldDehydrateMutation: () => false,
    },
  };
}
