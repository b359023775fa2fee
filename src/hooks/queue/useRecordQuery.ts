import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLiveEvent } from '@/hooks/live/useLiveEvent';
import type { QueueItem } from '@/queue';

import { useQueueItem } from './useUploadQueue';

interface RecordQueryOptions<Data> {
  queryName: string;
  recordId: string;
  fetchRecord: () => Promise<Data>;
  /** Builds what a detail screen shows until the server has the record. */
  convertQueueItem: (item: QueueItem) => Data | undefined;
}

export interface RecordQuery<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus' | 'refetch'>;
  /** Defined while the record exists only in the queue. */
  unsentItem: QueueItem | undefined;
}

/** Queries a record that has a map pin and may still be in the queue, and follows live changes. */
export function useRecordQuery<Data>({
  queryName,
  recordId,
  fetchRecord,
  convertQueueItem,
}: RecordQueryOptions<Data>): RecordQuery<Data> {
  const item = useQueueItem(recordId);
  const unsentItem = item?.state === 'sent' ? undefined : item;
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: [queryName, recordId],
    queryFn: fetchRecord,
    enabled: !unsentItem,
  });

  function refetchRecord(changedId: string) {
    if (changedId === recordId && !unsentItem) void refetch();
  }
  useLiveEvent('pinChanged', ({ pin }) => refetchRecord(pin.id));
  useLiveEvent('pinRemoved', ({ id }) => refetchRecord(id));

  return {
    query: {
      data: data ?? (item && convertQueueItem(item)),
      // A link can open the screen before the queue has loaded, and so cause a 404.
      error: unsentItem ? null : error,
      fetchStatus,
      refetch,
    },
    unsentItem,
  };
}
