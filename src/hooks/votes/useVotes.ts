import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateServerData } from '@/api/invalidateServerData';
import { castVote, fetchTreeOfTheDay, type TreeOfTheDay, type Vote } from '@/api/votes';
import { useApiClient, useFeedback } from '@/hooks';
import { useLiveEvent } from '@/hooks/live/useLiveEvent';
import { useServices } from '@/services';

const TREE_OF_THE_DAY_KEY = ['treeOfTheDay'];
/** Also bounds the polling of a device whose clock is ahead of the server's. */
const MIN_RESET_DELAY_MS = 60_000;

/** Counts change in place, so that no row moves under a finger. */
export function useTreeOfTheDayQuery(): UseQueryResult<TreeOfTheDay> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { clock } = useServices();
  const query = useQuery({
    queryKey: TREE_OF_THE_DAY_KEY,
    queryFn: () => fetchTreeOfTheDay(client),
    refetchInterval: ({ state: { data } }) =>
      data ? Math.max(MIN_RESET_DELAY_MS, Date.parse(data.resetsAt) - clock.now()) : false,
    meta: { isPersisted: true },
  });

  const refetchQuery = () => void query.refetch({ cancelRefetch: false });
  useLiveEvent('ready', refetchQuery);
  useLiveEvent('votesChanged', ({ treeId, voteCount }) => {
    const data = queryClient.getQueryData<TreeOfTheDay>(TREE_OF_THE_DAY_KEY);
    if (!data) return;
    if (!data.candidates.some((candidate) => candidate.treeId === treeId)) {
      // Every device gets every vote, so only a tree that can enter the list causes a request.
      if (voteCount >= (data.candidates.at(-1)?.voteCount ?? 0)) refetchQuery();
      return;
    }
    queryClient.setQueryData<TreeOfTheDay>(TREE_OF_THE_DAY_KEY, {
      ...data,
      candidates: data.candidates.map((candidate) =>
        candidate.treeId === treeId ? { ...candidate, voteCount } : candidate,
      ),
    });
  });

  return query;
}

/** Takes a tree ID, and shows the confirmation or the refusal. */
export function useVoteMutation(): UseMutationResult<Vote, Error, string> {
  const { t } = useTranslation('votes');
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const { showError, showSuccess } = useFeedback();
  return useMutation({
    mutationFn: (treeId: string) => castVote(client, treeId),
    onSuccess: () => {
      haptics.play('reward');
      showSuccess(t('thanks'));
    },
    onError: (error) => showError(error),
    // A refusal can mean that the user has voted on another device.
    onSettled: () => void invalidateServerData(queryClient),
  });
}
