import { useQuery } from '@tanstack/react-query';

import {
  fetchDecisions,
  fetchQueueCounts,
  fetchQueueEntries,
  type QueueSection,
} from '@/api/moderation';
import { useApiClient, useCursorListQuery } from '@/hooks';

export const moderationKeys = {
  all: ['moderation'],
  counts: ['moderation', 'counts'],
  decisions: ['moderation', 'decisions'],
  section: (section: QueueSection) => ['moderation', 'section', section],
} as const;

export function useQueueCountsQuery() {
  const client = useApiClient();
  return useQuery({ queryKey: moderationKeys.counts, queryFn: () => fetchQueueCounts(client) });
}

export function useQueueEntriesQuery(section: QueueSection) {
  const client = useApiClient();
  return useCursorListQuery({
    queryKey: moderationKeys.section(section),
    fetchPage: (cursor) => fetchQueueEntries(client, section, cursor),
  });
}

export function useDecisionsQuery() {
  const client = useApiClient();
  return useCursorListQuery({
    queryKey: moderationKeys.decisions,
    fetchPage: (cursor) => fetchDecisions(client, cursor),
  });
}
