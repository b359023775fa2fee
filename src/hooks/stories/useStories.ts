import { fetchStories, type Story } from '@/api/stories';
import { type CursorListQuery, useApiClient, useCursorListQuery } from '@/hooks';
import { useUnsentItems } from '@/hooks/queue';
import type { QueueItemOfKind } from '@/queue';

export function useStoriesQuery(treeId: string, isEnabled: boolean): CursorListQuery<Story> {
  const client = useApiClient();
  return useCursorListQuery({
    queryKey: ['stories', treeId],
    fetchPage: (cursor) => fetchStories(client, treeId, cursor),
    enabled: isEnabled,
  });
}

export function useUnsentStories(treeId: string): QueueItemOfKind<'story'>[] {
  return useUnsentItems()
    .filter((item) => item.kind === 'story')
    .filter(({ payload }) => payload.treeId === treeId);
}
