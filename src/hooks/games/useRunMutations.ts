import { useMutation, useQueryClient } from '@tanstack/react-query';

import { isRefusal } from '@/api/errors';
import { startChallengeRun, startRun, submitRun } from '@/api/games';
import type { GameId } from '@/games/frame/types';
import { deleteUnsentResult, saveUnsentResult, type UnsentResult } from '@/games/unsentResults';
import { useApiClient, useFeedback, useSession } from '@/hooks';
import { useServices } from '@/services';

import { gameQueryKeys } from './gameQueryKeys';

export function useStartRunMutation(game: GameId, challengeId?: string) {
  const client = useApiClient();
  const { showError } = useFeedback();
  return useMutation({
    mutationFn: () =>
      challengeId ? startChallengeRun(client, challengeId) : startRun(client, game),
    onError: showError,
  });
}

/**
 * Stores the result, then sends it until the server grades or refuses it. The retries continue
 * after the screen closes, and wait while the device is offline.
 */
export function useSubmitRunMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { storage, crashReporter } = useServices();
  const userId = useSession().user.id;
  return useMutation({
    mutationFn: ({ runId, play }: UnsentResult) => submitRun(client, runId, { play }),
    networkMode: 'online',
    retry: (_, error) => !isRefusal(error),
    onMutate: (result) =>
      saveUnsentResult(storage, userId, result).catch(crashReporter.reportError),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: gameQueryKeys.all }),
    onSettled: async (_, error, { runId }) => {
      // After a 401, the result waits for its owner's next sign-in.
      if (isRefusal(error) && error.status === 401) return;
      await deleteUnsentResult(storage, userId, runId).catch(crashReporter.reportError);
    },
  });
}
