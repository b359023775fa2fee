import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base';
import { useConfirm } from '@/hooks';
import {
  useDeleteAccountMutation,
  useExportDataMutation,
  useSignOutMutation,
} from '@/hooks/account/useAccountMutations';
import { usePendingCount } from '@/hooks/queue';

import { SettingsSection } from './SettingsSection';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const pendingCount = usePendingCount();
  const exportData = useExportDataMutation();
  const signOut = useSignOutMutation();
  const deleteAccount = useDeleteAccountMutation();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message:
        pendingCount > 0
          ? t('signOut.pendingItems', { count: pendingCount })
          : t('signOut.message'),
      confirmLabel: t('signOut.label'),
    });
    if (isConfirmed) signOut.mutate();
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('deleteAccount.title'),
      message: t('deleteAccount.message'),
      confirmLabel: t('deleteAccount.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <SettingsSection title={t('sections.account')}>
      <ListRow
        icon="download-outline"
        title={t('exportData')}
        isLoading={exportData.isPending}
        onPress={exportData.mutate}
      />
      <ListRow icon="logout" title={t('signOut.label')} onPress={confirmSignOut} />
      <ListRow
        icon="trash-can-outline"
        title={t('deleteAccount.label')}
        isDestructive
        isLoading={deleteAccount.isPending}
        onPress={confirmDeletion}
      />
    </SettingsSection>
  );
}
