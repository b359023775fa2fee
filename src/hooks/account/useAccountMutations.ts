import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteAccount, fetchAccountExport } from '@/api/account';
import { getLastSeenAwardKey } from '@/feedback/unseenAwards';
import { useApiClient, useFeedback, useSession } from '@/hooks';
import { useDeleteLocalAccountData } from '@/hooks/queue';
import { useServices } from '@/services';

export function useSignOutMutation() {
  const { signOut } = useSession();
  const navigation = useNavigation();
  const { showError } = useFeedback();
  return useMutation({
    mutationFn: () => {
      navigation.reset({ routes: [{ name: 'Tabs' }] });
      return signOut();
    },
    onError: showError,
  });
}

export function useExportDataMutation() {
  const client = useApiClient();
  const { fileExporter } = useServices();
  const { showError } = useFeedback();
  return useMutation({
    mutationFn: async () => {
      const text = JSON.stringify(await fetchAccountExport(client), null, 2);
      await fileExporter.exportFile({
        name: 'treeward-data.json',
        mimeType: 'application/json',
        text,
      });
    },
    onError: showError,
  });
}

export function useDeleteAccountMutation() {
  const { t } = useTranslation('settings');
  const client = useApiClient();
  const { user } = useSession();
  const { crashReporter, storage } = useServices();
  const { showError, showSuccess } = useFeedback();
  const deleteLocalAccountData = useDeleteLocalAccountData();
  const signOut = useSignOutMutation();
  return useMutation({
    mutationFn: () => deleteAccount(client),
    onError: showError,
    onSuccess: async () => {
      await Promise.all([
        deleteLocalAccountData(),
        storage.removeItem(getLastSeenAwardKey(user.id)),
      ]).catch(crashReporter.reportError);
      signOut.mutate();
      showSuccess(t('deleteAccount.done'));
    },
  });
}
