import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import type { Services } from '@/services';

import { isRefusal } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps the query's data across launches, for use offline. */
    queryMeta: { isPersisted?: boolean };
  }
}

const RETRY_DELAY_MS = 500;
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
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function getQueryCacheKey(userId: string): string {
  return `queryCache:${userId}`;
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
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage, key: getQueryCacheKey(userId) }),
    maxAge: PERSISTED_MAX_AGE_MS,
    buster: config.version,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}
