import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateServerData } from '@/api/invalidateServerData';
import { protectTree, releaseTree, type Tree, updateTreeSpecies } from '@/api/trees';
import { useApiClient, useFeedback } from '@/hooks';

import { treeKeys } from './treeQueries';

function useTreeMutation<Input>(
  mutationFn: (input: Input) => Promise<Tree>,
  successMessage: string,
): UseMutationResult<Tree, Error, Input> {
  const queryClient = useQueryClient();
  const { showError, showSuccess } = useFeedback();
  return useMutation({
    mutationFn,
    onSuccess: (tree) => {
      queryClient.setQueryData(treeKeys.getDetailKey(tree.id), tree);
      showSuccess(successMessage);
    },
    onError: (error) => showError(error),
    // A refusal also means that the screen shows an outdated tree.
    onSettled: () => void invalidateServerData(queryClient),
  });
}

export function useProtectTreeMutation(treeId: string): UseMutationResult<Tree, Error, void> {
  const { t } = useTranslation('trees');
  const client = useApiClient();
  return useTreeMutation(() => protectTree(client, treeId), t('guardian.protected'));
}

export function useReleaseTreeMutation(treeId: string): UseMutationResult<Tree, Error, void> {
  const { t } = useTranslation('trees');
  const client = useApiClient();
  return useTreeMutation(() => releaseTree(client, treeId), t('guardian.released'));
}

/** Takes a taxon ID, or null for Unknown. */
export function useSetSpeciesMutation(
  treeId: string,
): UseMutationResult<Tree, Error, string | null> {
  const { t } = useTranslation('trees');
  const client = useApiClient();
  return useTreeMutation(
    (taxonId) => updateTreeSpecies(client, treeId, taxonId),
    t('species.saved'),
  );
}
