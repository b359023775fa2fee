import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createChallenge, fetchChallenge } from '@/api/games';
import type { Challenge } from '@/games/frame/types';
import { useApiClient, useFeedback } from '@/hooks';
import { useBuildLink } from '@/hooks/sharing/useBuildLink';
import { useShareLink } from '@/hooks/sharing/useShareLink';

import { gameQueryKeys } from './gameQueryKeys';

export function useChallengeQuery(challengeId: string) {
  const client = useApiClient();
  return useQuery({
    queryKey: gameQueryKeys.getChallengeKey(challengeId),
    queryFn: () => fetchChallenge(client, challengeId),
    // A challenge never changes, and a refetch after its expiry would interrupt a run.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useShareChallenge(): (challenge: Challenge) => void {
  const { t } = useTranslation('games');
  const buildLink = useBuildLink();
  const shareLink = useShareLink();
  return ({ id, game, challengerScore }) => {
    const score = t(`scoreWithUnit.${game}`, { count: challengerScore });
    const message = t('challenge.message', { score, game: t(`names.${game}`) });
    void shareLink({ message, url: buildLink('challenge', id) });
  };
}

/** Creates the challenge of a run, and opens the share sheet with its link. */
export function useCreateChallengeMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const shareChallenge = useShareChallenge();
  const { showError } = useFeedback();
  return useMutation({
    mutationFn: (runId: string) => createChallenge(client, runId),
    onSuccess: (challenge) => {
      shareChallenge(challenge);
      void queryClient.invalidateQueries({ queryKey: gameQueryKeys.summary });
    },
    onError: showError,
  });
}
