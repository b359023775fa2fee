import { useQuery, useQueryClient } from '@tanstack/react-query';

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
  getSectionKey: (section: QueueSection) => ['moderation', 'section', section],
} as const;

export function useQueueCountsQuery() {
  const client = useApiClient();
  return useQuery({ queryKey: moderationKeys.counts, queryFn: () => fetchQueueCounts(client) });
}

/** Each reload also reloads the counts, so that a section's count matches its list. */
export function useQueueEntriesQuery(section: QueueSection) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useCursorListQuery({
    queryKey: moderationKeys.getSectionKey(section),
    fetchPage: (cursor) => {
      void queryClient.refetchQueries(
        { queryKey: moderationKeys.counts },
        { cancelRefetch: false },
      );
      return fetchQueueEntries(client, section, cursor);
    },
  });
}

export function useDecisionsQuery() {
  const client = useApiClient();
  return useCursorListQuery({
    queryKey: moderationKeys.decisions,
    fetchPage: (cursor) => fetchDecisions(client, cursor),
  });
}
