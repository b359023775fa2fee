import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '@/api/errors';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'error' | 'fetchStatus'> & {
    data: Data | undefined;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  /** Smaller offline and error states, for part of a screen. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Cached data outlasts a failed refetch, unless the API refused it, as for a deleted item. */
export function QueryState<Data>({
  query: { data, error, fetchStatus, refetch },
  skeleton = <SkeletonList />,
  isEmpty,
  empty,
  isCompact,
  children,
}: QueryStateProps<Data>) {
  const { t } = useTranslation();

  if (data !== undefined && !isRefusal(error)) return isEmpty?.(data) ? empty : children(data);
  if (fetchStatus === 'paused') {
    return (
      <EmptyState
        illustration="offline"
        title={t('offline.title')}
        message={t('offline.message')}
        isCompact={isCompact}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={refetch} isCompact={isCompact} />;
  return skeleton;
}
