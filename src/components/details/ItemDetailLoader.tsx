import type { ReactNode } from 'react';

import { isRefusal } from '@/api/errors';
import { QueryState, Screen, Skeleton, SkeletonList } from '@/components/base';
import type { RecordQuery } from '@/hooks/queue/useRecordQuery';
import { useTheme } from '@/styles';

import { useDetailPhotoHeight } from './DetailPhoto';

interface ItemDetailLoaderProps<Data> {
  screenTitle: string;
  query: RecordQuery<Data>['query'];
  /** Renders the whole screen. */
  children: (data: Data) => ReactNode;
}

/** Shows the loading, offline, error and deleted states of a detail screen. */
export function ItemDetailLoader<Data>({
  screenTitle,
  query,
  children,
}: ItemDetailLoaderProps<Data>) {
  const { radii } = useTheme();
  const photoHeight = useDetailPhotoHeight();
  if (query.data !== undefined && !isRefusal(query.error)) return children(query.data);
  return (
    <Screen title={screenTitle}>
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton height={photoHeight} radius={radii.hero} />
            <Skeleton height={32} width="60%" />
            <SkeletonList rowCount={2} rowHeight={96} />
          </>
        }
      >
        {children}
      </QueryState>
    </Screen>
  );
}
