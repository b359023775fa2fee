import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  fetchNearbyReports,
  fetchReport,
  type NearbyReport,
  type Report,
  type ReportType,
} from '@/api/reports';
import type { Coordinate } from '@/geo/coordinate';
import { useApiClient } from '@/hooks';
import { type RecordQuery, useRecordQuery } from '@/hooks/queue/useRecordQuery';
import type { QueueItem } from '@/queue';

function convertQueueItem(item: QueueItem): Report | undefined {
  if (item.kind !== 'report') return undefined;
  return {
    ...item.payload,
    id: item.id,
    photoKey: item.mediaKey,
    status: 'open',
    mission: 'awaitingCheck',
    createdAt: item.payload.capturedAt,
    createdBy: item.ownerId,
    resolvedAt: null,
    isOwn: true,
    isHidden: false,
    author: null,
    award: null,
  };
}

export function useReportQuery(reportId: string): RecordQuery<Report> {
  const client = useApiClient();
  return useRecordQuery({
    queryName: 'report',
    recordId: reportId,
    fetchRecord: () => fetchReport(client, reportId),
    convertQueueItem,
  });
}

export function useNearbyReportsQuery(
  type: ReportType,
  { lat, lng }: Coordinate,
): UseQueryResult<NearbyReport[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['nearbyReports', type, lat, lng],
    queryFn: () => fetchNearbyReports(client, type, { lat, lng }),
    gcTime: 0,
  });
}
